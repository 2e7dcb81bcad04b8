"""Trains the model, resuming from the last checkpoint in --checkpoint-directory."""

import argparse
import time
from collections import defaultdict
from functools import partial
from pathlib import Path

import torch
from torch import Tensor
from torch.utils.data import DataLoader, default_collate

from pet_training.backbone import freeze_first_stage, load_backbone
from pet_training.checkpoints import list_checkpoints, restore_checkpoint, save_checkpoint
from pet_training.loss import compute_loss_terms
from pet_training.model import PetModel
from pet_training.optimizer import HybridOptimizer, get_learning_rate_factor
from pet_training.photos import load_photos, split_photos
from pet_training.samples import Sample, SampleDataset, convert_to_input

BATCH_SIZE = 24
CALIBRATION_SAMPLE_COUNT = 384
LOG_INTERVAL = 50
CHECKPOINT_INTERVAL = 500


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--sources", type=Path, default=Path("sources.json"))
    parser.add_argument("--backbone", type=Path, default=Path("nsfwjs-4.3.0.tgz"))
    parser.add_argument("--checkpoint-directory", type=Path, default=Path("checkpoints"))
    parser.add_argument("--step-count", type=int, default=17_000, help="length of the schedule")
    parser.add_argument("--stop-step", type=int, help="defaults to --step-count")
    parser.add_argument("--thread-count", type=int, default=1)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def create_model(backbone_path: Path, dataset: SampleDataset) -> PetModel:
    model = PetModel()
    loader = DataLoader(dataset, 64, sampler=range(CALIBRATION_SAMPLE_COUNT))
    load_backbone(model, backbone_path, (convert_to_input(batch.pixels) for batch in loader))
    freeze_first_stage(model)
    torch.nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last)
    return model.train()


def collate_samples(model: PetModel, samples: list[Sample]) -> tuple[Tensor, Sample]:
    batch: Sample = default_collate(samples)
    return model.run_first_stage(convert_to_input(batch.pixels)), batch


def create_loader(model: PetModel, dataset: SampleDataset, indices: range) -> DataLoader[Sample]:
    """The worker process also runs the frozen stage, which scales better than a second thread."""
    collate = partial(collate_samples, model)
    return DataLoader(dataset, BATCH_SIZE, sampler=indices, num_workers=1, collate_fn=collate)


def main() -> None:
    arguments = parse_arguments()
    torch.set_flush_denormal(True)
    torch.set_num_threads(arguments.thread_count)
    torch.manual_seed(arguments.seed)
    training_photos, _ = split_photos(load_photos(arguments.sources))
    dataset = SampleDataset(training_photos, arguments.seed)
    model = create_model(arguments.backbone, dataset)
    optimizer = HybridOptimizer(model)
    checkpoints = list_checkpoints(arguments.checkpoint_directory)
    step = restore_checkpoint(checkpoints[-1], model, optimizer) if checkpoints else 0

    stop_step = min(arguments.stop_step or arguments.step_count, arguments.step_count)
    sample_indices = range(step * BATCH_SIZE, stop_step * BATCH_SIZE)
    mean_losses: defaultdict[str, float] = defaultdict(float)
    start_time = time.monotonic()
    for features, batch in create_loader(model, dataset, sample_indices):
        terms = compute_loss_terms(model.predict_maps(model.extract_features(features)), batch)
        model.zero_grad()
        torch.autograd.backward(list(terms.values()))
        optimizer.apply_gradients(get_learning_rate_factor(step, arguments.step_count))
        step += 1
        for name, term in terms.items():
            mean_losses[name] += term.item() / LOG_INTERVAL
        if step % LOG_INTERVAL == 0:
            summary = " ".join(f"{name} {loss:.3f}" for name, loss in mean_losses.items())
            print(f"step {step} {summary} {time.monotonic() - start_time:.0f} s", flush=True)
            mean_losses.clear()
        if step % CHECKPOINT_INTERVAL == 0 or step == stop_step:
            save_checkpoint(arguments.checkpoint_directory, step, model, optimizer)


if __name__ == "__main__":
    main()
