// Draws the app icon and the launch screen's logo from assets/icon.svg.
const path = require('node:path');
const sharp = require('sharp');

const LOGO_POINTS = 112;

const source = path.resolve(__dirname, '../assets/icon.svg');
const catalog = path.resolve(__dirname, '../ios/Wagelight/Images.xcassets');

function roundedSquare(size) {
  const square = `width="${size}" height="${size}"`;
  return Buffer.from(`<svg ${square}><rect ${square} rx="${size * 0.225}"/></svg>`);
}

// The App Store refuses an icon with an alpha channel.
sharp(source).removeAlpha().toFile(`${catalog}/AppIcon.appiconset/icon.png`);

for (const scale of [2, 3]) {
  sharp(source)
    .resize(LOGO_POINTS * scale)
    .composite([{ input: roundedSquare(LOGO_POINTS * scale), blend: 'dest-in' }])
    .toFile(`${catalog}/LaunchLogo.imageset/logo@${scale}x.png`);
}
