"""Muon for the pointwise convolutions and AdamW for the other parameters."""

import math
from typing import Any

import torch
from torch import Tensor

from pet_training.model import PetModel

BACKBONE_LEARNING_RATE = 1.5e-3
DECODER_LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.03
MOMENTUM = 0.93
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.55


def get_learning_rate_factor(step: int, step_count: int) -> float:
    """Warm-up, a constant phase and a linear decay to zero."""
    return min(1, (step + 1) / WARMUP_STEP_COUNT, (1 - step / step_count) / DECAY_FRACTION)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves the singular values towards 1 with Muon's quintic Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    matrix = matrix / (matrix.norm() + 1e-7)
    # Iterating on the small Gram matrix needs only two products with the wide matrix.
    gram = matrix @ matrix.T
    identity = transform = torch.eye(len(gram))
    for _ in range(4):
        factor = 3.4445 * identity - 4.775 * gram + 2.0315 * gram @ gram
        transform = factor @ transform
        gram = factor @ gram @ factor
    return transform @ matrix


class HybridOptimizer:
    """torch.optim.Muon rejects 4-D weights and iterates in bfloat16, which is slow on a CPU."""

    def __init__(self, model: PetModel) -> None:
        self.matrices: list[tuple[Tensor, float]] = []
        groups: dict[float, list[Tensor]] = {BACKBONE_LEARNING_RATE: [], DECODER_LEARNING_RATE: []}
        for name, parameter in model.named_parameters():
            if not parameter.requires_grad:
                continue
            rate = BACKBONE_LEARNING_RATE if name.startswith("stages") else DECODER_LEARNING_RATE
            if parameter.shape[2:] == (1, 1) and not name.startswith("predictor"):
                self.matrices.append((parameter, rate))
            else:
                groups[rate].append(parameter)
        self.momenta = [torch.zeros(matrix.shape[:2]) for matrix, _ in self.matrices]
        self.adam = torch.optim.AdamW(
            [{"params": parameters, "initial_lr": rate} for rate, parameters in groups.items()],
            betas=(0.9, 0.99),
            weight_decay=0.005,
            fused=True,
        )

    @torch.no_grad()
    def apply_gradients(self, learning_rate_factor: float) -> None:
        for group in self.adam.param_groups:
            group["lr"] = group["initial_lr"] * learning_rate_factor
        self.adam.step()
        for (matrix, initial_rate), momentum in zip(self.matrices, self.momenta, strict=True):
            if matrix.grad is None:
                raise RuntimeError("apply_gradients requires a preceding backward pass")
            gradient = matrix.grad.flatten(1)
            momentum.lerp_(gradient, 1 - MOMENTUM)
            update = orthogonalize_matrix(gradient.lerp(momentum, MOMENTUM))
            rate = initial_rate * learning_rate_factor
            # This scale gives the update AdamW's typical RMS, so both share one learning rate.
            scale = 0.2 * math.sqrt(max(update.shape))
            matrix.mul_(1 - rate * WEIGHT_DECAY).sub_(update[:, :, None, None], alpha=rate * scale)

    def state_dict(self) -> dict[str, Any]:
        return {"adam": self.adam.state_dict(), "momenta": self.momenta}

    def load_state_dict(self, state: dict[str, Any]) -> None:
        self.adam.load_state_dict(state["adam"])
        self.momenta = state["momenta"]
