// Renders the app icons and the launch logo from the vectors in assets/icon.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/SomedayIsles/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const CANVAS_SIZE = 1024;
// Launchers may mask anything outside the central 66 dp of a 108 dp layer.
const ADAPTIVE_SAFE_SCALE = 66 / 108;
const STARS = [
  [170, 250, 11],
  [265, 140, 7],
  [215, 420, 6],
  [790, 170, 12],
  [880, 340, 7],
];

function embedVector(name, x, y, width, height) {
  return fs
    .readFileSync(`assets/icon/${name}.svg`, 'utf8')
    .replace(
      '<svg',
      `<svg x="${x}" y="${y}" width="${width}" height="${height}"`,
    );
}

function drawScene(scale = 1) {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">
    ${STARS.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#FFF" opacity=".8"/>`).join('')}
    ${embedVector('island', 172, 550, 680, 402)}
    <ellipse cx="512" cy="660" rx="150" ry="32" fill="#150F45" opacity=".25"/>
    ${embedVector('glim', 172, 55, 680, 680)}
  </g>`;
}

function drawSky(cornerRadius) {
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#141138"/><stop offset="1" stop-color="#4A2C8A"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

function renderImage(content, size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg)).resize(size);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await renderImage(drawSky(180) + drawScene(), 48 * scale).toFile(
    `${directory}/ic_launcher.png`,
  );
  await renderImage(drawSky(CANVAS_SIZE / 2) + drawScene(), 48 * scale).toFile(
    `${directory}/ic_launcher_round.png`,
  );
  await renderImage(drawScene(ADAPTIVE_SAFE_SCALE), 108 * scale).toFile(
    `${directory}/ic_launcher_foreground.png`,
  );
}

// Xcode derives every iOS size from this image. The App Store rejects an alpha channel.
await renderImage(drawSky(0) + drawScene(), CANVAS_SIZE)
  .removeAlpha()
  .toFile(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`);

for (const scale of [1, 2, 3]) {
  await renderImage(drawScene(), 200 * scale).toFile(
    `${IOS_IMAGES}/LaunchLogo.imageset/logo@${scale}x.png`,
  );
}
