"""Checkpoint files, named by their step."""

from pathlib import Path

import torch

from pet_training.backbone import freeze_first_stage
from pet_training.model import PetModel
from pet_training.optimizer import HybridOptimizer


def list_checkpoints(directory: Path) -> list[Path]:
    return sorted(directory.glob("step-*.pt"))


def save_checkpoint(
    directory: Path, step: int, model: PetModel, optimizer: HybridOptimizer
) -> None:
    """Writes atomically, so an interrupted run leaves no truncated checkpoint."""
    directory.mkdir(parents=True, exist_ok=True)
    temporary_path = directory / "checkpoint.tmp"
    state = {"step": step, "model": model.state_dict(), "optimizer": optimizer.state_dict()}
    torch.save(state, temporary_path)
    temporary_path.replace(directory / f"step-{step:06d}.pt")


def restore_checkpoint(path: Path, model: PetModel, optimizer: HybridOptimizer) -> int:
    """Returns the number of completed steps."""
    state = torch.load(path)
    model.load_state_dict(state["model"])
    optimizer.load_state_dict(state["optimizer"])
    return int(state["step"])


def load_model(path: Path) -> PetModel:
    model = PetModel()
    freeze_first_stage(model)
    model.load_state_dict(torch.load(path)["model"])
    return model.eval().requires_grad_(False)
