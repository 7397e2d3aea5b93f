#!/bin/sh
# Makes every weight in nets and training/folds anew, on two cores. PYTHON needs torch, onnx and numpy.
# It works in a temporary folder, or in the empty one that it is given, which it then leaves for study.
set -eu
: "${SCAN_PHOTOS_DIR:?must list the folders of real photos}"
cd "$(dirname "$0")/.."
work=${1:-$(mktemp -d)}
[ $# -gt 0 ] || trap 'rm -rf "$work"' EXIT

train() {
  echo token sign survey terrain | xargs -n 1 -P 2 "${PYTHON:-python3}" training/train.py "$work" "$1"
}

echo 1000 101000 | xargs -n 1 -P 2 node --import tsx training/drawExamples.ts "$work"
train learn
node --import tsx training/cutExamples.ts "$work"
train adapt
cp -R "$work/nets" .
cp -R "$work/folds" training
node --import tsx training/fitTerrain.ts "$work"
