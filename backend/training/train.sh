#!/bin/sh
# Draws the examples and trains the three nets into backend/nets. PYTHON needs torch, onnx and numpy.
set -eu
cd "$(dirname "$0")/.."
examples=$(mktemp -d)
trap 'rm -rf "$examples"' EXIT

for seed in 1000 101000; do
  node --import tsx training/drawExamples.ts "$examples" "$seed" 1200
done
for net in survey reader terrain; do
  "${PYTHON:-python3}" training/train.py "$net" "$examples" nets
done
