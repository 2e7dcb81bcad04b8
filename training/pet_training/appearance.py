"""An appearance embedding of a levelled head crop: pooled features and a linear projection."""

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn
from torch.nn import functional

from pet_training.model import STAGE_CHANNEL_COUNTS, PetModel, get_cell_centers
from pet_training.photos import Photo
from pet_training.samples import convert_to_input, jitter_color, sample_head_crop

EMBEDDING_SIZE = 32
# Gaussian pooling windows (x, y, sigma) in 0..1 of the crop: forehead, muzzle and whole head.
WINDOWS = torch.tensor([[0.5, 0.4, 0.09], [0.5, 0.64, 0.09], [0.5, 0.5, 0.17]])
# Colour histogram bins as (luma, warmth). Coats vary along little more than these two axes.
COLOR_BINS = torch.cartesian_prod(torch.linspace(0.08, 0.88, 6), torch.linspace(-0.08, 0.56, 5))
COLOR_BIN_SIGMA = 0.1
DESCRIPTOR_SIZE = len(WINDOWS) * (sum(STAGE_CHANNEL_COUNTS) + len(COLOR_BINS))
AUGMENTATION_SCATTER_WEIGHT = 1.0
SHRINKAGE = 0.15


def pool_windows(features: Tensor) -> Tensor:
    """Averages `features` [N, C, H, W] in each window and returns [N, C * len(WINDOWS)]."""
    cells = get_cell_centers(features).flatten(1)
    positions = cells / (cells[:, -1:] + 0.5)
    distances = (positions[None] - WINDOWS[:, :2, None]).square().sum(dim=1)
    weights = torch.softmax(-distances / (2 * WINDOWS[:, 2:].square()), dim=1)
    return (features.flatten(2) @ weights.transpose(0, 1)).flatten(1)


def assign_color_bins(pixels: Tensor) -> Tensor:
    red, green, blue = (functional.avg_pool2d(pixels, 4) / 255).split([1, 1, 1], dim=1)
    luma, warmth = (red + green + blue) / 3, (red - blue) / (red + blue + 0.2)
    bin_luma, bin_warmth = (COLOR_BINS[:, index].reshape(1, -1, 1, 1) for index in (0, 1))
    distances = (luma - bin_luma).square() + (warmth - bin_warmth).square()
    return torch.softmax(distances / (-2 * COLOR_BIN_SIGMA**2), dim=1)


def compute_descriptors(pixels: Tensor, features: list[Tensor]) -> Tensor:
    histograms = pool_windows(assign_color_bins(pixels)).sqrt()
    return torch.cat([histograms, *map(pool_windows, features)], dim=1)


def describe_photo(model: PetModel, photo: Photo, random: Generator) -> Tensor:
    """Returns the descriptors of two augmented head crops."""
    image = photo.decode_image()
    views = [
        sample_head_crop(photo, random).render_image(jitter_color(image, random, 0.6), (0, 0, 0))
        for _ in range(2)
    ]
    pixels = convert_to_input(torch.from_numpy(np.array(views)))
    return compute_descriptors(pixels, model.extract_features(model.run_first_stage(pixels)))


def fit_projection(descriptors: Tensor, breeds: list[str]) -> nn.Linear:
    """Regularised linear discriminant analysis of `descriptors` [photo, view, DESCRIPTOR_SIZE].

    No source labels individual animals. The variation within a breed and between the views of
    one photo substitutes for the variation between photos of one animal.
    """
    mean, deviation = descriptors.mean(dim=(0, 1)), descriptors.std(dim=(0, 1)) + 0.02
    standardized = ((descriptors - mean) / deviation).double()
    photo_means = standardized.mean(dim=1)
    breed_means = torch.empty_like(photo_means)
    for breed in set(breeds):
        mask = torch.tensor([other == breed for other in breeds])
        breed_means[mask] = photo_means[mask].mean(dim=0)
    within_scatter = (
        (photo_means - breed_means).T.cov()
        + AUGMENTATION_SCATTER_WEIGHT * (standardized[:, 0] - standardized[:, 1]).T.cov()
        + SHRINKAGE * torch.eye(DESCRIPTOR_SIZE)
    )
    whitening = torch.linalg.inv(torch.linalg.cholesky(within_scatter))
    _, eigenvectors = torch.linalg.eigh(whitening @ breed_means.T.cov() @ whitening.T)
    weight = (eigenvectors[:, -EMBEDDING_SIZE:].T @ whitening).float() / deviation
    projection = nn.Linear(DESCRIPTOR_SIZE, EMBEDDING_SIZE)
    projection.load_state_dict({"weight": weight, "bias": -weight @ mean})
    return projection


def train_projection(model: PetModel, photos: list[Photo]) -> nn.Linear:
    random = np.random.default_rng(0)
    labelled = [(photo, photo.breed) for photo in photos if photo.breed and photo.eyes is not None]
    if not labelled:
        raise ValueError("at least one source must have a breedPattern that matches its files")
    descriptors = torch.stack([describe_photo(model, photo, random) for photo, _ in labelled])
    return fit_projection(descriptors, [breed for _, breed in labelled])
