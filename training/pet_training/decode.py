"""Converts prediction maps to heads, with operations that export to ONNX."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from pet_training.model import STRIDE, Maps, get_cell_centers

MAX_HEAD_COUNT = 8
EYE_SEARCH_SIGMA_PER_DISTANCE = 0.3
MIN_EYE_SEARCH_SIGMA_CELLS = 0.5
VOTE_RADIUS_CELLS = 0.7


class Heads(NamedTuple):
    """Tensors of shape [N, MAX_HEAD_COUNT, 1 or 2], best score first. Lengths are in pixels."""

    score: Tensor
    dog_probability: Tensor
    eye_score: Tensor  # The lower of the two eyes' scores.
    left_eye: Tensor
    right_eye: Tensor
    center: Tensor
    side: Tensor


def gather_cells(values: Tensor, cell_indices: Tensor) -> Tensor:
    """Selects `cell_indices` [N, K] from `values` [N, C, H, W] and returns [N, K, C]."""
    indices = cell_indices[:, None].expand(-1, values.shape[1], -1)
    return values.flatten(2).gather(2, indices).transpose(1, 2)


def get_squared_distances(votes: Tensor, points: Tensor) -> Tensor:
    """Returns [N, K, H * W] for `votes` [N, 2, H, W] and `points` [N, K, 2]."""
    return (votes.flatten(2)[:, None] - points[..., None]).square().sum(dim=2)


def snap_to_eye(
    estimate: Tensor, sigma: Tensor, votes: Tensor, heatmap: Tensor
) -> tuple[Tensor, Tensor]:
    """Returns the weighted mean of the strongest vote cluster near `estimate`, and its score."""
    proximity = torch.exp(-get_squared_distances(votes, estimate) / (2 * sigma.square()))
    weights = heatmap.flatten(2) * proximity + 1e-20
    best_indices = weights.argmax(dim=2)
    distances = get_squared_distances(votes, gather_cells(votes, best_indices))
    weights = weights * (distances < VOTE_RADIUS_CELLS**2).float()
    position = weights @ votes.flatten(2).transpose(1, 2) / weights.sum(dim=2, keepdim=True)
    return position, gather_cells(heatmap, best_indices)


def decode_heads(maps: Maps) -> Heads:
    cells = get_cell_centers(maps.head_logit)
    heatmap = maps.head_logit.sigmoid()
    peaks = heatmap * (heatmap >= functional.max_pool2d(heatmap, 3, stride=1, padding=1)).float()
    scores, indices = peaks.flatten(1).topk(MAX_HEAD_COUNT)

    left, right = (
        gather_cells(cells + offsets, indices) for offsets in maps.eye_pair_offsets.split([2, 2], 1)
    )
    distance = (right - left).square().sum(dim=2, keepdim=True).sqrt()
    sigma = (EYE_SEARCH_SIGMA_PER_DISTANCE * distance).clamp(min=MIN_EYE_SEARCH_SIGMA_CELLS)
    votes, eye_heatmap = cells + maps.nearest_eye_offset, maps.eye_logit.sigmoid()
    left, left_score = snap_to_eye(left, sigma, votes, eye_heatmap)
    right, right_score = snap_to_eye(right, sigma, votes, eye_heatmap)
    return Heads(
        score=scores[..., None],
        dog_probability=gather_cells(maps.dog_logit, indices).sigmoid(),
        eye_score=torch.minimum(left_score, right_score),
        left_eye=left * STRIDE,
        right_eye=right * STRIDE,
        center=gather_cells(cells + maps.head_center_offset, indices) * STRIDE,
        side=gather_cells(maps.log_head_side, indices).exp() * STRIDE,
    )
