"""Rotated square crops."""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image

from pet_training.photos import FloatArray

type Color = tuple[int, int, int]

PADDING_COLOR: Color = (128, 128, 128)


@dataclass(frozen=True)
class Crop:
    """A square of `side` photo pixels, rotated by `angle` radians and rendered at `size` pixels."""

    center: FloatArray
    side: float
    angle: float
    size: int
    is_mirrored: bool = False
    aspect_ratio: float = 1.0

    @property
    def scale(self) -> float:
        return self.side / self.size

    @property
    def matrix(self) -> FloatArray:
        """The 2x3 transform from crop coordinates to photo coordinates."""
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        stretch = math.sqrt(self.aspect_ratio)
        axis_scales = np.array([-stretch if self.is_mirrored else stretch, 1 / stretch])
        linear = np.array([[cosine, -sine], [sine, cosine]]) * axis_scales * self.scale
        return np.column_stack([linear, self.center - linear.sum(axis=1) * self.size / 2])

    def map_to_photo(self, points: FloatArray) -> FloatArray:
        matrix = self.matrix
        return points @ matrix[:, :2].T + matrix[:, 2]

    def map_from_photo(self, points: FloatArray) -> FloatArray:
        matrix = self.matrix
        return (points - matrix[:, 2]) @ np.linalg.inv(matrix[:, :2]).T

    def render_image(self, image: Image.Image, padding_color: Color = PADDING_COLOR) -> Image.Image:
        # Bilinear sampling aliases beyond 2:1, so a box filter does the integer part first.
        reduction = max(1, int(self.scale + 0.3))
        return image.reduce(reduction).transform(
            (self.size, self.size),
            Image.Transform.AFFINE,
            (self.matrix / reduction).ravel().tolist(),
            Image.Resampling.BILINEAR,
            fillcolor=padding_color,
        )
