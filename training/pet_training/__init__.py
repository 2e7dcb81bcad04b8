"""Training and ONNX export of Beatlock's pet head and eye model."""
