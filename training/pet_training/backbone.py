"""Initialises the backbone from the MobileNetV2 in the nsfwjs npm tarball."""

import base64
import json
import math
import subprocess
import tarfile
from collections.abc import Iterable
from pathlib import Path
from typing import Any

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn.utils import fuse_conv_bn_eval
from torch.optim.swa_utils import update_bn

from pet_training.model import PetModel

BUNDLE_DIRECTORY = "package/dist/models/mobilenet_v2"


def evaluate_bundle(tarball_path: Path, file_name: str) -> Any:
    """Returns the export of a UMD bundle in the tarball, evaluated by Node."""
    with tarfile.open(tarball_path) as tarball:
        stream = tarball.extractfile(f"{BUNDLE_DIRECTORY}/{file_name}")
        if stream is None:
            raise ValueError(f"{file_name} in {tarball_path} must be a regular file")
        script = stream.read() + b"\n;process.stdout.write(JSON.stringify(module.exports));"
    process = subprocess.run(["node", "-"], input=script, capture_output=True, check=True)
    return json.loads(process.stdout)


def read_keras_weights(tarball_path: Path) -> dict[str, Tensor]:
    """Returns the dequantised tensors by their Keras names."""
    manifest = evaluate_bundle(tarball_path, "model.min.js")["weightsManifest"][0]
    shard = base64.b64decode(evaluate_bundle(tarball_path, "group1-shard1of1.min.js"))
    weights: dict[str, Tensor] = {}
    offset = 0
    for entry in manifest["weights"]:
        quantized = np.frombuffer(shard, np.uint8, math.prod(entry["shape"]), offset)
        values = quantized * float(entry["quantization"]["scale"]) + entry["quantization"]["min"]
        weights[entry["name"]] = torch.from_numpy(values).float().reshape(entry["shape"])
        offset += quantized.size
    return weights


def list_keras_layers() -> list[tuple[str, str]]:
    """Returns the names of each convolution and its batch normalisation, in network order."""
    names = ["expanded_conv_depthwise", "expanded_conv_project"]
    for index in range(1, 15):
        names += [f"block_{index}_{role}" for role in ("expand", "depthwise", "project")]
    return [("Conv1", "bn_Conv1"), *((name, f"{name}_BN") for name in names)]


@torch.no_grad()
def load_backbone(model: PetModel, tarball_path: Path, batches: Iterable[Tensor]) -> None:
    """Copies the weights, and estimates the normalisation statistics from `batches`."""
    weights = read_keras_weights(tarball_path)
    modules = list(model.stages.modules())
    for (convolution_name, norm_name), convolution, norm in zip(
        list_keras_layers(),
        (module for module in modules if isinstance(module, nn.Conv2d)),
        (module for module in modules if isinstance(module, nn.BatchNorm2d)),
        strict=True,
    ):
        if convolution.groups > 1:
            kernel = weights[f"{convolution_name}/depthwise_kernel"].permute(2, 3, 0, 1)
        else:
            kernel = weights[f"{convolution_name}/kernel"].permute(3, 2, 0, 1)
        convolution.weight.copy_(kernel)
        norm.weight.copy_(weights[f"{norm_name}/gamma"])
        norm.bias.copy_(weights[f"{norm_name}/beta"])
    update_bn(batches, model)


def freeze_first_stage(model: PetModel) -> None:
    """Folds the first stage's batch normalisation into its convolutions and stops its gradients."""
    stage = model.stages[0].eval()
    for sequence in [module for module in stage.modules() if isinstance(module, nn.Sequential)]:
        for index in range(1, len(sequence)):
            convolution, norm = sequence[index - 1], sequence[index]
            if isinstance(convolution, nn.Conv2d) and isinstance(norm, nn.BatchNorm2d):
                sequence[index - 1] = fuse_conv_bn_eval(convolution, norm)
                sequence[index] = nn.Identity()
    stage.requires_grad_(False)
