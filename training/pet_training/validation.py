"""Selects a checkpoint by its eye error on the validation split."""

from pathlib import Path

import numpy as np
import torch

from pet_training.checkpoints import load_model
from pet_training.decode import decode_heads
from pet_training.model import PetModel
from pet_training.photos import FloatArray, Photo
from pet_training.samples import convert_to_input, get_roll, sample_head_crop

CROPS_PER_PHOTO = 3
# Errors are clipped to this share of the eye distance, so that one outlier cannot decide.
MAX_ERROR = 0.25
# Below this distance in pixels, the rounding of the labels dominates the error.
MIN_EYE_DISTANCE = 10


def measure_eye_errors(model: PetModel, photos: list[Photo]) -> FloatArray:
    """Returns the mean eye error over the eye distance for crops of the human-labelled `photos`."""
    random = np.random.default_rng(0)
    errors: list[float] = []
    for photo in photos:
        if photo.eyes is None or not photo.is_human_labelled or get_roll(photo) is None:
            continue
        eye_distance = np.linalg.norm(photo.eyes[1] - photo.eyes[0])
        if eye_distance < MIN_EYE_DISTANCE:
            continue
        image = photo.decode_image()
        crops = [sample_head_crop(photo, random) for _ in range(CROPS_PER_PHOTO)]
        pixels = torch.from_numpy(np.array([crop.render_image(image) for crop in crops]))
        heads = decode_heads(model(convert_to_input(pixels)))
        pairs = torch.stack([heads.left_eye[:, 0], heads.right_eye[:, 0]], dim=1).numpy()
        for crop, pair in zip(crops, pairs, strict=True):
            eyes = crop.map_to_photo(pair[::-1] if crop.is_mirrored else pair)
            errors.append(np.linalg.norm(eyes - photo.eyes, axis=1).mean() / eye_distance)
    return np.array(errors)


def select_checkpoint(paths: list[Path], photos: list[Photo]) -> Path:
    def score_checkpoint(path: Path) -> float:
        errors = measure_eye_errors(load_model(path), photos)
        clipped_mean = float(errors.clip(max=MAX_ERROR).mean())
        print(
            f"{path.name}: clipped mean {clipped_mean:.2%}, median {np.median(errors):.2%}, "
            f"found {(errors <= MAX_ERROR).mean():.1%} of {len(errors)} crops"
        )
        return clipped_mean

    return min(paths, key=score_checkpoint)
