name: beatlock-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - torchvision=0.25
  - numpy=2.5
  - pillow=12.3
  - onnx=1.21
  - mypy=1.20
  - ruff=0.16
