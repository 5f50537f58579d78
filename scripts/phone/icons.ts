import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../run.ts';

const BLUE = '#173f8f';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/App/App/Assets.xcassets';

/** The shield with its three lines cut out, on a grid of 64. */
const MARK =
  'M32,11l17,6v14c0,10.5 -7,18.5 -17,22c-10,-3.5 -17,-11.5 -17,-22V17z' +
  [16, 16, 9]
    .map((width, row) => {
      const ends = ['a1.5,1.5 0 0 1 0,3', 'a1.5,1.5 0 0 1 0,-3'];
      return `M24,${24.5 + 6 * row}h${width}${ends.join(`h-${width}`)}z`;
    })
    .join('');

function write(path: string, content: string | Buffer): void {
  mkdirSync(dirname(join(ROOT, path)), { recursive: true });
  writeFileSync(join(ROOT, path), content);
}

function vector(size: number, margin: number): string {
  const grid = 64 + 2 * margin;
  return `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${grid}" android:viewportHeight="${grid}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${MARK}" />
    </group>
</vector>
`;
}

const rounded = readFileSync(join(ROOT, 'public/icons/icon.svg'));
const mark = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><path fill="#fff" fill-rule="evenodd" d="${MARK}"/></svg>`,
);

/** The App Store refuses an icon with an alpha channel, and systems cut their own corners. */
const PICTURES = [
  { path: 'public/icons/icon-192.png', size: 192, svg: rounded },
  { path: 'public/icons/icon-512.png', size: 512, svg: rounded },
  { path: 'public/icons/maskable-512.png', size: 512, svg: mark, opaque: true },
  { path: 'public/icons/apple-touch-icon.png', size: 180, svg: mark, opaque: true },
  { path: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, svg: rounded },
  { path: `${IOS}/AppIcon.appiconset/AppIcon-512@2x.png`, size: 1024, svg: mark, opaque: true },
  { path: `${IOS}/Splash.imageset/splash@2x.png`, size: 240, svg: mark },
  { path: `${IOS}/Splash.imageset/splash@3x.png`, size: 360, svg: mark },
];

for (const { path, size, svg, opaque } of PICTURES) {
  const picture = sharp(svg)
    .resize(size, size)
    .flatten(opaque ? { background: BLUE } : false);
  write(path, await picture.png({ compressionLevel: 9 }).toBuffer());
}
write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vector(108, 22));
write(`${ANDROID}/drawable/ic_notification.xml`, vector(24, -9));
