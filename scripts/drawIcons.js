// Redraws the icons in frontend/assets and frontend/public from the app's mark: `node scripts/drawIcons.js`.
import { mkdirSync, readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const assets = new URL("../frontend/assets/", import.meta.url);
const mark = JSON.parse(
  readFileSync(
    new URL("../frontend/src/constants/mark.json", import.meta.url),
    "utf8",
  ),
);
const { ground, line, dot } = mark.iconColors;

const circle = ({ cx, cy, r }, fill = "none") =>
  `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`;

/** `share` is how much of the picture's width the mark takes. */
function draw({
  pixels = 1024,
  share,
  fill = "none",
  rounding = 0,
  ink = line,
  dotInk = dot,
}) {
  const side = mark.size / share;
  const from = (mark.size - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${from} ${from} ${side} ${side}">
    <rect x="${from}" y="${from}" width="${side}" height="${side}" rx="${side * rounding}" fill="${fill}"/>
    <g fill="none" stroke="${ink}" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      ${mark.wheels.map((wheel) => circle(wheel)).join("")}<path d="${mark.frame}"/>
    </g>
    ${circle(mark.dot, dotInk)}
  </svg>`;
}

// Android cuts launcher and splash icons to a circle about 0.6 of their width.
const PICTURES = {
  icon: { share: 0.68, fill: ground },
  "adaptive-icon": { share: 0.48 },
  favicon: { pixels: 96, share: 0.82, fill: ground, rounding: 0.22 },
  "notification-icon": { pixels: 96, share: 0.96, dotInk: line },
  "splash-light": { share: 0.76, ink: ground },
  "splash-dark": { share: 0.76 },
  "../public/icon-192": { pixels: 192, share: 0.68, fill: ground },
  "../public/icon-512": { pixels: 512, share: 0.6, fill: ground },
};

mkdirSync(assets, { recursive: true });
for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(draw(picture)));
  // The App Store refuses an icon with an alpha channel.
  if (name === "icon") image.removeAlpha();
  await image.toFile(fileURLToPath(new URL(`${name}.png`, assets)));
}

// It points east, as a map's symbols along a line do.
const ARROW = `<svg xmlns="http://www.w3.org/2000/svg" width="54" height="54">
  <path d="M10 6 L48 27 L10 48 L19 27 Z" fill="#0B2A5C" stroke="white" stroke-width="5" stroke-linejoin="round"/>
</svg>`;
await sharp(Buffer.from(ARROW)).toFile(
  fileURLToPath(new URL("route-arrow.png", assets)),
);
