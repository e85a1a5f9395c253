"""Prints the embeddings that transformers computes for the files of writeInputs.ts.

Usage: python embed_inputs.py <directory> > test/fixtures/mediaSearch/clip-reference.json
Needs torch, transformers, safetensors and pillow. It downloads nothing.
"""

import json
import sys
from pathlib import Path

import torch
from PIL import Image
from safetensors.torch import load_file
from transformers import CLIPConfig, CLIPImageProcessorPil, CLIPModel, CLIPTokenizer

TEXTS = ["red kite over sea", "  Zoë's  CAFÉ, 2024!", "海辺の犬 🐕", "", "see the sea " * 40]

directory = Path(sys.argv[1])
tokenizer = CLIPTokenizer.from_pretrained(directory)
config = CLIPConfig.from_pretrained(directory)
config.text_config.eos_token_id = tokenizer.eos_token_id
model = CLIPModel(config).eval()
model.load_state_dict({**load_file(directory / "model.safetensors"), "logit_scale": torch.tensor(1.0)})

image_paths = sorted(directory.glob("*.png"))
tokens = tokenizer(TEXTS, padding="max_length", truncation=True, max_length=77, return_tensors="pt")
pixels = CLIPImageProcessorPil()([Image.open(path) for path in image_paths], return_tensors="pt")
with torch.no_grad():
    output = model(**tokens, **pixels)


def pair_embeddings(names, embeddings):
    return [[name, [round(value, 6) for value in row]] for name, row in zip(names, embeddings.tolist())]


print(
    json.dumps(
        {
            "texts": pair_embeddings(TEXTS, output.text_embeds),
            "images": pair_embeddings([path.name for path in image_paths], output.image_embeds),
        },
        ensure_ascii=False,
    )
)
