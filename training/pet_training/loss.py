"""The training loss. Target maps are derived from the labels for a whole batch at once."""

import torch
from torch import Tensor
from torch.nn import functional

from pet_training.model import Maps, get_cell_centers
from pet_training.samples import Sample

EYE_SIGMA_CELLS = 0.7
HEAD_SIGMA_PER_SIDE = 0.11
MODEL_LABEL_OFFSET_WEIGHT = 0.6
LOSS_WEIGHTS = {"head": 1.0, "species": 0.5, "eye": 0.5, "offset": 3.0, "pair": 0.6, "box": 0.6}


def draw_gaussian(offsets: Tensor, sigma: Tensor | float) -> Tensor:
    """Converts `offsets` [N, 2, H, W] to a heatmap [N, 1, H, W] that is 1 at the nearest cell."""
    squared_distance = offsets.square().sum(dim=1, keepdim=True)
    minimum = squared_distance.amin(dim=(2, 3), keepdim=True).clamp(max=0.5)
    return torch.exp((minimum - squared_distance) / (2 * sigma**2))


def compute_focal_loss(logits: Tensor, heatmap: Tensor) -> Tensor:
    """CenterNet's penalty-reduced focal loss for each sample."""
    probability = logits.sigmoid()
    positive = (1 - probability).square() * functional.logsigmoid(logits)
    negative = (1 - heatmap) ** 4 * probability.square() * functional.logsigmoid(-logits)
    return -torch.where(heatmap > 0.999, positive, negative).sum(dim=(1, 2, 3))


def average_near_peak(errors: Tensor, heatmap: Tensor) -> Tensor:
    """Sums `errors` over channels and averages over the cells around the peak, for each sample."""
    weights = heatmap * (heatmap > 0.25)
    return (errors * weights).sum(dim=(1, 2, 3)) / weights.sum(dim=(1, 2, 3)).clamp(min=1)


def compute_loss_terms(maps: Maps, batch: Sample) -> dict[str, Tensor]:
    """Returns each weighted term, averaged over the batch."""
    cells = get_cell_centers(maps.head_logit)
    left, right = (batch.eyes[:, index, :, None, None] - cells for index in (0, 1))
    side = batch.head_side.view(-1, 1, 1, 1)
    head_sigma = (side * HEAD_SIGMA_PER_SIDE).clamp(min=EYE_SIGMA_CELLS)
    head_heatmap = draw_gaussian((left + right) / 2, head_sigma) * batch.has_head.view(-1, 1, 1, 1)
    left_heatmap, right_heatmap = (draw_gaussian(eye, EYE_SIGMA_CELLS) for eye in (left, right))
    eye_heatmap = torch.maximum(left_heatmap, right_heatmap) * batch.has_eyes.view(-1, 1, 1, 1)

    ordered_error, swapped_error = (
        average_near_peak((maps.eye_pair_offsets - torch.cat(pair, dim=1)).abs(), head_heatmap)
        for pair in ((left, right), (right, left))
    )
    pair_error = torch.where(
        batch.has_eye_order > 0, ordered_error, torch.minimum(ordered_error, swapped_error)
    )
    offset_error = maps.nearest_eye_offset - torch.where(left_heatmap > right_heatmap, left, right)
    center_error = maps.head_center_offset - (batch.head_center[:, :, None, None] - cells)
    box_error = torch.cat([center_error / side.clamp(min=4), maps.log_head_side - side.log()], 1)
    species_error = functional.binary_cross_entropy_with_logits(
        maps.dog_logit, batch.is_dog.view(-1, 1, 1, 1).expand_as(maps.dog_logit), reduction="none"
    )
    # A head without eye labels may still show one eye, so its eye heatmap is unknown.
    has_eye_heatmap = 1 - batch.has_head + batch.has_eyes
    label_weight = torch.where(batch.is_human_labelled > 0, 1, MODEL_LABEL_OFFSET_WEIGHT)
    terms = {
        "head": compute_focal_loss(maps.head_logit, head_heatmap),
        "species": average_near_peak(species_error, head_heatmap),
        "eye": compute_focal_loss(maps.eye_logit, eye_heatmap) * has_eye_heatmap,
        "offset": average_near_peak(offset_error.abs(), eye_heatmap) * label_weight,
        "pair": pair_error * batch.has_eyes * 8 / batch.head_side.clamp(min=4),
        "box": average_near_peak(box_error.abs(), head_heatmap),
    }
    return {name: LOSS_WEIGHTS[name] * term.mean() for name, term in terms.items()}
