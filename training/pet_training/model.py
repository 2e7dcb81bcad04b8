"""CenterNet-style prediction maps on a truncated MobileNetV2."""

from functools import partial
from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional
from torchvision.models import mobilenet_v2

STRIDE = 8
# Long-range offsets are regressed in this unit, which keeps the raw outputs near [-1, 1].
OFFSET_UNIT_CELLS = 4
STAGE_CHANNEL_COUNTS = (32, 96, 160)
DECODER_CHANNEL_COUNT = 64
KERAS_EPSILON = 1e-3


class Maps(NamedTuple):
    """Predictions of shape [N, C, H / STRIDE, W / STRIDE]. Offsets are (x, y), in cells."""

    head_logit: Tensor  # Peaks midway between the eyes.
    dog_logit: Tensor
    eye_logit: Tensor
    nearest_eye_offset: Tensor
    eye_pair_offsets: Tensor  # The left eye, then the right eye, as seen on an upright head.
    head_center_offset: Tensor
    log_head_side: Tensor


def get_cell_centers(features: Tensor) -> Tensor:
    """Returns (x, y) for each cell of `features` [N, C, H, W], with shape [2, H, W]."""
    rows, columns = torch.meshgrid(
        torch.arange(features.shape[2]), torch.arange(features.shape[3]), indexing="ij"
    )
    return torch.stack([columns, rows]).float() + 0.5


class SeparableResidual(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.Conv2d(channel_count, channel_count, 3, padding=1, groups=channel_count, bias=False),
            nn.Conv2d(channel_count, channel_count, 1, bias=False),
            nn.BatchNorm2d(channel_count),
        )

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu(features + self.layers(features))


class PetModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        blocks = list(mobilenet_v2(norm_layer=partial(nn.BatchNorm2d, eps=KERAS_EPSILON)).features)
        self.stages = nn.ModuleList(
            nn.Sequential(*blocks[start:end]) for start, end in ((0, 7), (7, 14), (14, 16))
        )
        self.laterals = nn.ModuleList(
            nn.Sequential(
                nn.Conv2d(channel_count, DECODER_CHANNEL_COUNT, 1, bias=False),
                nn.BatchNorm2d(DECODER_CHANNEL_COUNT),
            )
            for channel_count in STAGE_CHANNEL_COUNTS
        )
        self.decoders = nn.ModuleList(
            nn.Sequential(*(SeparableResidual(DECODER_CHANNEL_COUNT) for _ in range(block_count)))
            for block_count in (2, 3, 2)
        )
        self.predictor = nn.Conv2d(DECODER_CHANNEL_COUNT, 12, 1)
        nn.init.normal_(self.predictor.weight, std=0.005)
        self.predictor.bias = nn.Parameter(
            torch.tensor([-4, 0, -4, 0, 0, -0.3, 0, 0.3, 0, 0, 0, 2.0])
        )

    def run_first_stage(self, pixels: Tensor) -> Tensor:
        """Returns the stride-8 features of RGB `pixels` [N, 3, H, W] in [0, 255]."""
        features: Tensor = self.stages[0](pixels / 127.5 - 1)
        return features

    def extract_features(self, first_stage_features: Tensor) -> list[Tensor]:
        """Returns the features at strides 8, 16 and 32."""
        features = [first_stage_features]
        for index in (1, 2):
            features.append(self.stages[index](features[-1]))
        return features

    def predict_maps(self, features: list[Tensor]) -> Maps:
        merged = self.decoders[2](self.laterals[2](features[2]))
        for index in (1, 0):
            upsampled = functional.interpolate(merged, scale_factor=2.0)
            merged = self.decoders[index](self.laterals[index](features[index]) + upsampled)
        maps = Maps(*self.predictor(merged).split([1, 1, 1, 2, 4, 2, 1], dim=1))
        return Maps(
            *maps[:4],
            maps.eye_pair_offsets * OFFSET_UNIT_CELLS,
            maps.head_center_offset * OFFSET_UNIT_CELLS,
            maps.log_head_side,
        )

    def forward(self, pixels: Tensor) -> Maps:
        return self.predict_maps(self.extract_features(self.run_first_stage(pixels)))
