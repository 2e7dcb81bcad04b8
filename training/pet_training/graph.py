"""The inference graph. It includes all per-pixel work, which is slow in JavaScript on phones."""

from pathlib import Path

import torch
from torch import Tensor, nn

from pet_training.appearance import compute_descriptors
from pet_training.decode import Heads, decode_heads
from pet_training.model import PetModel
from pet_training.samples import SAMPLE_SIZE, convert_to_input


def mirror_heads(heads: Heads, width: int) -> Heads:
    def mirror_points(points: Tensor) -> Tensor:
        return torch.cat([width - points[..., :1], points[..., 1:]], dim=2)

    return heads._replace(
        left_eye=mirror_points(heads.right_eye),
        right_eye=mirror_points(heads.left_eye),
        center=mirror_points(heads.center),
    )


class InferenceGraph(nn.Module):
    def __init__(self, model: PetModel, projection: nn.Linear) -> None:
        super().__init__()
        self.model = model
        self.projection = projection

    def forward(self, image: Tensor, mirror_flags: Tensor) -> tuple[Tensor, Tensor]:
        """Runs uint8 RGBA `image` [N, H, W, 4] once for each of the V `mirror_flags` (0 or 1).

        H and W are multiples of 32. Returns the fields of `Heads` as [V * N, MAX_HEAD_COUNT, 10],
        in unmirrored pixels, and the embeddings [V * N, EMBEDDING_SIZE].
        """
        mirror_flags = mirror_flags.long()
        views = torch.stack([image, image.flip(2)]).index_select(0, mirror_flags)
        pixels = convert_to_input(views.flatten(0, 1))[:, :3]
        features = self.model.extract_features(self.model.run_first_stage(pixels))
        heads = decode_heads(self.model.predict_maps(features))
        is_mirrored = mirror_flags[:, None].expand(-1, image.shape[0]).reshape(-1, 1, 1) > 0
        mirrored = mirror_heads(heads, image.shape[2])
        return (
            torch.where(is_mirrored, torch.cat(mirrored, dim=2), torch.cat(heads, dim=2)),
            self.projection(compute_descriptors(pixels, features)),
        )


def write_onnx(graph: InferenceGraph, output_path: Path) -> None:
    image = torch.zeros(1, SAMPLE_SIZE, SAMPLE_SIZE, 4, dtype=torch.uint8)
    torch.onnx.export(
        graph.eval(),
        (image, torch.tensor([0, 1], dtype=torch.uint8)),
        str(output_path),
        input_names=["pixels", "mirrorFlags"],
        output_names=["heads", "embeddings"],
        dynamic_axes={
            "pixels": {0: "imageCount", 1: "height", 2: "width"},
            "mirrorFlags": {0: "viewCount"},
            "heads": {0: "resultCount"},
            "embeddings": {0: "resultCount"},
        },
        opset_version=17,
        dynamo=False,
    )
