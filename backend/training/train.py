"""Trains one of the recogniser's nets on the examples that examples.ts saved."""

import argparse
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

INPUT_STEPS = 24
ISLAND_SIZE = 184
TILE_SIZE = 40
TOKEN_SIZE = 32
SIGN_SIZE = 40
CROP_SIZE = 96
MARK_KINDS = 4

Batch = tuple[Tensor, Tensor]


def layer(inputs: int, outputs: int, stride: int = 1, dilation: int = 1, kernel: int = 3) -> nn.Module:
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, dilation * (kernel // 2), dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def classifier(body: list[nn.Module], features: int, classes: int) -> nn.Module:
    return nn.Sequential(*body, nn.AdaptiveAvgPool2d(1), nn.Flatten(), nn.Linear(features, classes))


def survey_net() -> nn.Module:
    """Heat maps of tile centres, tokens, harbors and signs, at half the input's resolution."""
    head = nn.Conv2d(32, MARK_KINDS * 4, 1)
    nn.init.constant_(head.bias, -3.0)
    body = [layer(3, 16, 2), layer(16, 16), layer(16, 32, 2), layer(32, 32), layer(32, 32, dilation=2)]
    return nn.Sequential(*body, layer(32, 32), head, nn.PixelShuffle(2))


def token_net() -> nn.Module:
    """Ten numbers, or no token."""
    body = [layer(3, 24, 2, kernel=5), layer(24, 24), layer(24, 48, 2), layer(48, 64)]
    return classifier([*body, layer(64, 96, 2), layer(96, 96)], 96, 11)


def sign_net() -> nn.Module:
    """Six types of harbor, or no sign."""
    body = [layer(3, 24, 2, kernel=5), layer(24, 24), layer(24, 48, 2), layer(48, 48)]
    return classifier([*body, layer(48, 64, 2), layer(64, 96)], 96, 7)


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
    heat = targets.view(-1, MARK_KINDS, ISLAND_SIZE // 2, ISLAND_SIZE // 2)
    inputs, heat = mirror(inputs, heat[:, :, top : top + half, left : left + half])
    return recolour(inputs, 0.12), heat / 255


def spin(inputs: Tensor, stretch: float) -> Tensor:
    """Turns, stretches and shifts each picture."""
    # Resampling softens the print, so half of the batches get only an exact quarter turn.
    if draw(2):
        return inputs.rot90(draw(4), (2, 3))
    count = len(inputs)
    angle = 2 * torch.pi * torch.rand(count)
    turn = torch.stack([angle.cos(), -angle.sin(), angle.sin(), angle.cos()], 1).view(-1, 2, 2)
    warp = torch.cat([turn + stretch * torch.randn(count, 2, 2), 0.02 * torch.randn(count, 2, 1)], 2)
    grid = functional.affine_grid(warp, list(inputs.shape), align_corners=False)
    return functional.grid_sample(inputs, grid, padding_mode="reflection", align_corners=False)


def vary_token(inputs: Tensor, targets: Tensor) -> Batch:
    """No mirroring, since a mirrored numeral is no numeral."""
    return recolour(spin(inputs, 0.04), 0.05), targets.flatten().long()


def vary_sign(inputs: Tensor, targets: Tensor) -> Batch:
    shade = 0.25 * torch.randn(len(inputs), 1, 1, 1)
    return recolour(spin(mirror(inputs)[0], 0.08), 0.05) + shade, targets.flatten().long()


def vary_tile(inputs: Tensor, targets: Tensor) -> Batch:
    return recolour(mirror(inputs)[0], 0.04), targets.flatten().long()


def heat_loss(logits: Tensor, targets: Tensor) -> Tensor:
    return functional.binary_cross_entropy_with_logits(logits, targets)


def class_loss(logits: Tensor, targets: Tensor) -> Tensor:
    return functional.cross_entropy(logits, targets, label_smoothing=0.002)


@dataclass(frozen=True)
class Adaptation:
    """How a net goes on with real examples, after the drawn ones."""

    steps: int
    rate: float = 1e-3
    drawn_per_real: int = 2
    emphasis: tuple[float, ...] = ()
    """How readily an example of each class is picked."""


@dataclass(frozen=True)
class Recipe:
    build: Callable[[], nn.Module]
    size: int
    vary: Callable[[Tensor, Tensor], Batch]
    loss: Callable[[Tensor, Tensor], Tensor]
    batch: int
    steps: int
    adaptation: Adaptation


# Four signs in nine are 3:1, which the box's set allows for later. Wood, sheep and ore are the most alike.
SIGN_EMPHASIS = (0.3, 1.2, 1.2, 0.9, 0.9, 1.2, 0.3)

RECIPES = {
    "survey": Recipe(survey_net, ISLAND_SIZE, vary_island, heat_loss, 16, 7000, Adaptation(400)),
    "token": Recipe(token_net, TOKEN_SIZE, vary_token, class_loss, 64, 12000, Adaptation(700)),
    "sign": Recipe(
        sign_net, SIGN_SIZE, vary_sign, class_loss, 64, 9000, Adaptation(1800, 3e-3, 1, SIGN_EMPHASIS)
    ),
    "terrain": Recipe(terrain_net, TILE_SIZE, vary_tile, class_loss, 64, 5000, Adaptation(800)),
}


class Examples:
    """A net's examples under some folders. Each file is a source, which counts by the root of its size."""

    def __init__(self, folders: list[Path], net: str, emphasis: tuple[float, ...] = ()) -> None:
        size = RECIPES[net].size
        files = sorted(file for folder in folders for file in folder.rglob(f"{net}.inputs"))
        inputs = [np.fromfile(file, np.int8).reshape(-1, 3, size, size) for file in files]
        targets = [np.fromfile(file.with_suffix(".targets"), np.uint8) for file in files]
        self.inputs = torch.from_numpy(np.concatenate(inputs))
        self.targets = torch.from_numpy(np.concatenate(targets)).view(len(self.inputs), -1)
        weights = np.concatenate([np.full(len(source), len(source) ** -0.5) for source in inputs])
        if emphasis:
            weights *= np.take(emphasis, np.concatenate(targets))
        self.bounds = torch.from_numpy(weights.cumsum()[:-1] / weights.sum())

    def pick(self, count: int) -> Batch:
        chosen = torch.bucketize(torch.rand(count, dtype=torch.float64), self.bounds)
        return self.inputs[chosen] / INPUT_STEPS, self.targets[chosen]


def train(net: nn.Module, recipe: Recipe, pools: list[Examples], steps: int, rate: float) -> None:
    """Every batch takes equally from the pools."""
    net.to(memory_format=torch.channels_last)
    optimiser = torch.optim.AdamW(net.parameters(), weight_decay=0.05, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, rate, total_steps=steps, pct_start=0.15)
    start, total = time.monotonic(), 0.0
    for step in range(1, steps + 1):
        picks = [pool.pick(recipe.batch // len(pools)) for pool in pools]
        inputs, targets = recipe.vary(*(torch.cat(part) for part in zip(*picks, strict=True)))
        loss = recipe.loss(net(inputs.contiguous(memory_format=torch.channels_last)), targets)
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
        schedule.step()
        total += loss.item()
        if step % 500 == 0:
            name, seconds = recipe.build.__name__, time.monotonic() - start
            print(f"{name}  step {step}  loss {total / 500:.4f}  {seconds:.0f} s", flush=True)
            total = 0.0
    net.eval().to(memory_format=torch.contiguous_format)


def export(net: nn.Module, size: int, file: Path) -> None:
    """Weights are stored at half precision, which halves the file. The runtime widens them as it loads."""
    file.parent.mkdir(parents=True, exist_ok=True)
    torch.onnx.export(
        net,
        (torch.zeros(1, 3, size, size),),
        file,
        input_names=["pictures"],
        output_names=["logits"],
        dynamic_axes={"pictures": {0: "count"}, "logits": {0: "count"}},
        dynamo=False,
        opset_version=17,
    )
    model = onnx.load(file)
    for weights in model.graph.initializer:
        name, halves = weights.name, onnx.numpy_helper.to_array(weights).astype(np.float16)
        weights.CopyFrom(onnx.numpy_helper.from_array(halves, f"{name}.half"))
        model.graph.node.insert(
            0, onnx.helper.make_node("Cast", [weights.name], [name], to=onnx.TensorProto.FLOAT)
        )
    onnx.save(model, file)


def learn(name: str, work: Path) -> None:
    """From the drawn examples alone, into WORK/base."""
    recipe = RECIPES[name]
    net = recipe.build()
    train(net, recipe, [Examples([work / "drawn"], name)], recipe.steps, 5e-3)
    export(net, recipe.size, work / "base" / f"{name}.onnx")
    torch.save(net.state_dict(), work / "base" / f"{name}.pt")


def adapt(name: str, work: Path) -> None:
    """Goes on with real examples: with all of them into WORK/nets, and without each fold into WORK/folds."""
    recipe = RECIPES[name]
    plan = recipe.adaptation
    drawn = [Examples([work / "drawn"], name, plan.emphasis)] * plan.drawn_per_real
    folds = sorted((work / "real").iterdir())
    for left_out in [None, *folds]:
        net = recipe.build()
        net.load_state_dict(torch.load(work / "base" / f"{name}.pt"))
        real = Examples([fold for fold in folds if fold != left_out], name, plan.emphasis)
        train(net, recipe, [*drawn, real], plan.steps, plan.rate)
        folder = work / "folds" / left_out.name if left_out else work / "nets"
        export(net, recipe.size, folder / f"{name}.onnx")


def main() -> None:
    stages = {"learn": learn, "adapt": adapt}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work", type=Path, help="the folder that train.sh works in")
    parser.add_argument("stage", choices=stages)
    parser.add_argument("net", choices=RECIPES)
    arguments = parser.parse_args()

    torch.manual_seed(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    stages[arguments.stage](arguments.net, arguments.work)


if __name__ == "__main__":
    main()
