"""Augmented training samples. A sample depends only on the seed and its index."""

import math
from dataclasses import replace
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from PIL import Image
from torch import Tensor
from torch.utils.data import Dataset

from pet_training.crop import PADDING_COLOR, Crop
from pet_training.model import STRIDE
from pet_training.photos import FloatArray, Photo

SAMPLE_SIZE = 128
# Side of a refinement crop, in head sides.
HEAD_CROP_MARGIN = 1.5
SPECIES_SHARES = {"cat": 0.41, "dog": 0.49, None: 0.10}
HUMAN_LABEL_SAMPLING_WEIGHT = 3.5
# Earlier samples are all positive crops or negative photos, from which localisation is learnt.
FIRST_HARD_SAMPLE_INDEX = 132_000
BACKGROUND_CROP_PROBABILITY = 0.2
INVERTED_CROP_PROBABILITY = 0.07
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114])


class Sample(NamedTuple):
    """One crop with its labels, or a batch of them. Coordinates are in cells; flags are 0 or 1."""

    pixels: Tensor
    eyes: Tensor
    head_center: Tensor
    head_side: Tensor
    has_head: Tensor
    has_eyes: Tensor
    has_eye_order: Tensor
    is_dog: Tensor
    is_human_labelled: Tensor


def get_sampling_probabilities(photos: list[Photo]) -> FloatArray:
    weights = np.array(
        [HUMAN_LABEL_SAMPLING_WEIGHT if photo.is_human_labelled else 1.0 for photo in photos]
    )
    for species, share in SPECIES_SHARES.items():
        mask = np.array([photo.species == species for photo in photos])
        if not mask.any():
            raise ValueError(f"photos must include species {species}")
        weights[mask] *= share / weights[mask].sum()
    return weights


def get_roll(photo: Photo) -> float | None:
    """Returns the eye line's angle. Labels are ordered by x, which is ambiguous past 45 degrees."""
    if photo.eyes is None:
        return None
    delta_x, delta_y = photo.eyes[1] - photo.eyes[0]
    return math.atan2(delta_y, delta_x) if abs(delta_y) <= delta_x else None


def sample_crop(photo: Photo, image: Image.Image, random: Generator) -> Crop:
    """Draws a crop like those of the detection pass or, half of the time, the refinement pass."""
    angle = random.normal(0, 0.25) if random.random() < 0.7 else random.uniform(-1.7, 1.7)
    if photo.head_box is None:
        center = np.array(image.size) * random.uniform((0.3, 0.2), (0.7, 0.6))
        side = max(image.size) * random.uniform(0.2, 0.8)
    else:
        head_side = float(np.mean(photo.head_box[1] - photo.head_box[0]))
        if random.random() < 0.5:
            margin, jitter = HEAD_CROP_MARGIN * math.exp(random.normal(0, 0.17)), 0.1
            if (roll := get_roll(photo)) is not None:
                angle = roll + random.normal(0, 0.22)
        else:
            margin, jitter = math.exp(random.triangular(-0.35, 0.9, 2.0)), 0.27
        side = max(32, min(1.5 * max(image.size), head_side * margin))
        points = photo.head_box if photo.eyes is None else photo.eyes
        center = points.mean(axis=0) + random.uniform(-jitter, jitter, 2) * side
    aspect_ratio = math.exp(random.normal(0, 0.09))
    return Crop(center, side, angle, SAMPLE_SIZE, random.random() < 0.5, aspect_ratio)


def sample_hard_crop(photo: Photo, image: Image.Image, random: Generator) -> Crop:
    """Adds upside-down heads, and crops of fur and background at any position and angle.

    Without the latter, the model reports a head in the centre of every refinement crop.
    """
    crop = sample_crop(photo, image, random)
    if random.random() < BACKGROUND_CROP_PROBABILITY:
        center = np.array(image.size) * random.uniform(0.05, 0.95, 2)
        side = min(crop.side, max(image.size) * random.uniform(0.15, 0.6))
        if photo.head_box is not None:
            side = max(side, 0.6 * float(np.mean(photo.head_box[1] - photo.head_box[0])))
        return replace(crop, center=center, side=side, angle=random.uniform(-math.pi, math.pi))
    if random.random() < INVERTED_CROP_PROBABILITY:
        return replace(crop, angle=crop.angle + math.pi)
    return crop


def sample_head_crop(photo: Photo, random: Generator) -> Crop:
    """Draws a levelled refinement crop with the small errors that a previous pass leaves."""
    if photo.eyes is None or photo.head_box is None:
        raise ValueError(f"photo must have eyes and head_box, got {photo.file_name}")
    head_side = float(np.mean(photo.head_box[1] - photo.head_box[0]))
    side = head_side * HEAD_CROP_MARGIN * math.exp(random.normal(0, 0.1))
    center = photo.eyes.mean(axis=0) + random.normal(0, 0.02, 2) * side
    angle = (get_roll(photo) or 0) + random.normal(0, 0.08)
    return Crop(center, side, angle, SAMPLE_SIZE, random.random() < 0.5)


def jitter_color(image: Image.Image, random: Generator, strength: float = 1.0) -> Image.Image:
    """Randomises saturation, white balance, exposure, black level and gamma."""
    saturation = max(0, random.normal(1, 0.35 * strength))
    gains = np.exp(strength * (random.normal(-0.08, 0.22) + random.normal(0, 0.06, 3)))
    linear = gains[:, None] * (saturation * np.eye(3) + (1 - saturation) * LUMA_WEIGHTS)
    matrix = np.column_stack([linear, np.full(3, random.normal(0, 12 * strength))])
    curve = 255 * np.linspace(0, 1, 256) ** math.exp(random.normal(0, 0.22 * strength))
    return image.convert("RGB", tuple(matrix.ravel())).point(curve.round().astype(int).tolist() * 3)


def create_sample(photo: Photo, random: Generator, is_hard: bool) -> Sample:
    image = photo.decode_image()
    crop = (sample_hard_crop if is_hard else sample_crop)(photo, image, random)
    padding_color = PADDING_COLOR if random.random() < 0.6 else (0, 0, 0)
    pixels = np.array(jitter_color(crop.render_image(image, padding_color), random))
    box = np.array([[0, 0], image.size]) if photo.head_box is None else photo.head_box
    center = box.mean(axis=0)
    eyes = np.stack([center, center]) if photo.eyes is None else photo.eyes
    labels = (
        crop.map_from_photo(eyes[::-1] if crop.is_mirrored else eyes) / STRIDE,
        crop.map_from_photo(center) / STRIDE,
        np.mean(box[1] - box[0]) / crop.scale / STRIDE,
        photo.head_box is not None,
        photo.eyes is not None,
        get_roll(photo) is not None,
        photo.species == "dog",
        photo.is_human_labelled,
    )
    return Sample(
        torch.from_numpy(pixels), *(torch.tensor(label, dtype=torch.float32) for label in labels)
    )


def convert_to_input(pixels: Tensor) -> Tensor:
    """Converts uint8 [N, H, W, 3] to float [N, 3, H, W] in channels-last memory order."""
    return pixels.permute(0, 3, 1, 2).float()


class SampleDataset(Dataset[Sample]):
    def __init__(self, photos: list[Photo], seed: int) -> None:
        self.photos = photos
        self.seed = seed
        self.boundaries = np.cumsum(get_sampling_probabilities(photos))[:-1]

    def __getitem__(self, index: int) -> Sample:
        random = np.random.default_rng([self.seed, index])
        photo = self.photos[np.searchsorted(self.boundaries, random.random())]
        return create_sample(photo, random, is_hard=index >= FIRST_HARD_SAMPLE_INDEX)
