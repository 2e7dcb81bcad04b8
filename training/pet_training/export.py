"""Selects a checkpoint, fits the appearance projection and writes the ONNX file."""

import argparse
from pathlib import Path

import torch

from pet_training.appearance import train_projection
from pet_training.checkpoints import list_checkpoints, load_model
from pet_training.graph import InferenceGraph, write_onnx
from pet_training.photos import load_photos, split_photos
from pet_training.validation import select_checkpoint

CANDIDATE_CHECKPOINT_COUNT = 4


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--sources", type=Path, default=Path("sources.json"))
    parser.add_argument("--checkpoint-directory", type=Path, default=Path("checkpoints"))
    parser.add_argument("--output", type=Path, default=Path("../assets/models/pet.onnx"))
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    torch.set_flush_denormal(True)
    torch.set_num_threads(1)
    paths = list_checkpoints(arguments.checkpoint_directory)[-CANDIDATE_CHECKPOINT_COUNT:]
    if not paths:
        raise SystemExit(f"no checkpoint in {arguments.checkpoint_directory}")
    training_photos, validation_photos = split_photos(load_photos(arguments.sources))
    path = select_checkpoint(paths, validation_photos)
    model = load_model(path)
    write_onnx(InferenceGraph(model, train_projection(model, training_photos)), arguments.output)
    print(f"wrote {arguments.output} from {path.name}")


if __name__ == "__main__":
    main()
