"""Trains one of the recogniser's nets on the examples that drawExamples.ts wrote."""

import argparse
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

INPUT_STEPS = 24
ISLAND_SIZE = 184
TILE_SIZE = 40
TOKEN_SIZE = 32
CROP_SIZE = 96

Batch = tuple[Tensor, Tensor]


def layer(inputs: int, outputs: int, stride: int = 1, dilation: int = 1, kernel: int = 3) -> nn.Module:
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, dilation * (kernel // 2), dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def classifier(body: list[nn.Module], features: int, classes: int) -> nn.Module:
    return nn.Sequential(*body, nn.AdaptiveAvgPool2d(1), nn.Flatten(), nn.Linear(features, classes))


def survey_net() -> nn.Module:
    """Heat maps of tile centres, tokens and harbors, at half the input's resolution."""
    head = nn.Conv2d(32, 3 * 4, 1)
    nn.init.constant_(head.bias, -3.0)
    body = [layer(3, 16, 2), layer(16, 16), layer(16, 32, 2), layer(32, 32), layer(32, 32, dilation=2)]
    return nn.Sequential(*body, layer(32, 32), head, nn.PixelShuffle(2))


def reader_net() -> nn.Module:
    """Ten numbers, or no token."""
    body = [layer(3, 32, 2, kernel=5), layer(32, 32), layer(32, 64, 2), layer(64, 64)]
    return classifier([*body, layer(64, 96, 2), layer(96, 128)], 128, 11)


def terrain_net() -> nn.Module:
    body = [layer(3, 16, 2), layer(16, 32, 2), layer(32, 32), layer(32, 48, 2), layer(48, 48)]
    return classifier(body, 48, 6)


def draw(limit: int) -> int:
    return int(torch.randint(limit, ()))


def recolour(inputs: Tensor, spread: float) -> Tensor:
    """Mixes the channels a little and changes the contrast, as another camera would."""
    count = len(inputs)
    mix = torch.eye(3) + spread * torch.randn(count, 3, 3)
    mix = mix * torch.exp(0.15 * torch.randn(count, 1, 1))
    shift = spread * torch.randn(count, 3, 1, 1)
    return torch.einsum("nij,njhw->nihw", mix, inputs) + shift


def mirror(*pictures: Tensor) -> list[Tensor]:
    axes = [axis for axis in (2, 3) if draw(2)]
    return [picture.flip(axes) for picture in pictures]


def vary_island(inputs: Tensor, targets: Tensor) -> Batch:
    half = CROP_SIZE // 2
    top, left = (draw((ISLAND_SIZE - CROP_SIZE) // 2 + 1) for _ in range(2))
    inputs = inputs[:, :, 2 * top : 2 * top + CROP_SIZE, 2 * left : 2 * left + CROP_SIZE]
    heat = targets.view(-1, 3, ISLAND_SIZE // 2, ISLAND_SIZE // 2)
    inputs, heat = mirror(inputs, heat[:, :, top : top + half, left : left + half])
    return recolour(inputs, 0.12), heat / 255


def vary_token(inputs: Tensor, targets: Tensor) -> Batch:
    """Turns, stretches and shifts each token. A mirrored numeral would be no numeral."""
    count = len(inputs)
    angle = 2 * torch.pi * torch.rand(count)
    turn = torch.stack([angle.cos(), -angle.sin(), angle.sin(), angle.cos()], 1).view(-1, 2, 2)
    warp = torch.cat([turn + 0.04 * torch.randn(count, 2, 2), 0.02 * torch.randn(count, 2, 1)], 2)
    grid = functional.affine_grid(warp, list(inputs.shape), align_corners=False)
    # Resampling softens the print, so half of the batches get only an exact quarter turn.
    if draw(2):
        inputs = functional.grid_sample(inputs, grid, padding_mode="reflection", align_corners=False)
    return recolour(inputs.rot90(draw(4), (2, 3)), 0.05), targets.flatten().long()


def vary_tile(inputs: Tensor, targets: Tensor) -> Batch:
    return recolour(mirror(inputs)[0], 0.04), targets.flatten().long()


def class_loss(logits: Tensor, targets: Tensor) -> Tensor:
    return functional.cross_entropy(logits, targets, label_smoothing=0.005)


@dataclass(frozen=True)
class Recipe:
    build: Callable[[], nn.Module]
    size: int
    vary: Callable[[Tensor, Tensor], Batch]
    loss: Callable[[Tensor, Tensor], Tensor]
    batch: int
    steps: int


RECIPES = {
    "survey": Recipe(
        survey_net, ISLAND_SIZE, vary_island, functional.binary_cross_entropy_with_logits, 16, 3500
    ),
    "reader": Recipe(reader_net, TOKEN_SIZE, vary_token, class_loss, 64, 7000),
    "terrain": Recipe(terrain_net, TILE_SIZE, vary_tile, class_loss, 64, 4000),
}


def load(folder: Path, name: str, size: int) -> Batch:
    files = sorted(folder.glob(f"{name}-*.inputs"))
    inputs = np.concatenate([np.fromfile(file, np.int8) for file in files]).reshape(-1, 3, size, size)
    targets = np.concatenate([np.fromfile(file.with_suffix(".targets"), np.uint8) for file in files])
    return torch.from_numpy(inputs), torch.from_numpy(targets.reshape(len(inputs), -1))


def train(recipe: Recipe, examples: Batch, steps: int) -> nn.Module:
    net = recipe.build().to(memory_format=torch.channels_last)
    optimiser = torch.optim.AdamW(net.parameters(), weight_decay=0.05, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 5e-3, total_steps=steps, pct_start=0.15)
    start, total = time.monotonic(), 0.0
    for step in range(1, steps + 1):
        chosen = torch.randint(len(examples[0]), (recipe.batch,))
        inputs, targets = recipe.vary(examples[0][chosen] / INPUT_STEPS, examples[1][chosen])
        loss = recipe.loss(net(inputs.contiguous(memory_format=torch.channels_last)), targets)
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
        schedule.step()
        total += loss.item()
        if step % 250 == 0:
            print(f"step {step}  loss {total / 250:.4f}  {time.monotonic() - start:.0f} s", flush=True)
            total = 0.0
    return net.eval().to(memory_format=torch.contiguous_format)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("net", choices=RECIPES)
    parser.add_argument("examples", type=Path, help="the folder of drawn examples")
    parser.add_argument("output", type=Path, help="the folder to write NET.onnx to")
    parser.add_argument("--steps", type=int, help="fewer steps, for a quick trial")
    arguments = parser.parse_args()

    torch.manual_seed(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    recipe = RECIPES[arguments.net]
    examples = load(arguments.examples, arguments.net, recipe.size)
    torch.onnx.export(
        train(recipe, examples, arguments.steps or recipe.steps),
        (torch.zeros(1, 3, recipe.size, recipe.size),),
        arguments.output / f"{arguments.net}.onnx",
        input_names=["pictures"],
        output_names=["logits"],
        dynamic_axes={"pictures": {0: "count"}, "logits": {0: "count"}},
        dynamo=False,
        opset_version=17,
    )


if __name__ == "__main__":
    main()
