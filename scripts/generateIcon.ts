// Renders the app icon and the launch backgrounds into the asset catalog.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {darkColors, lightColors, type Colors} from '../src/theme/colors';
import {launchChromium} from './browser/launchChromium';
import {
  APP_ICON_PATH,
  APP_ICON_PIXELS,
  ASSET_CATALOG_DIRECTORY,
} from './ios/paths';

interface Image {
  svg: string;
  outputPath: string;
  size: {width: number; height: number};
}

/** The gradient of src/components/Gradient.tsx; the storyboard stretches it. */
function createLaunchBackground(colors: Colors, fileName: string): Image {
  return {
    svg: `<svg viewBox="0 0 1 1" preserveAspectRatio="none">
      <linearGradient id="gradient" x2="0.45" y2="1">
        <stop offset="0" stop-color="${colors.backgroundStart}"/>
        <stop offset="1" stop-color="${colors.backgroundEnd}"/>
      </linearGradient>
      <rect width="1" height="1" fill="url(#gradient)"/>
    </svg>`,
    outputPath: path.join(
      ASSET_CATALOG_DIRECTORY,
      'LaunchBackground.imageset',
      fileName,
    ),
    size: {width: 393, height: 852},
  };
}

async function renderImage(page: Page, image: Image): Promise<void> {
  await page.setViewportSize(image.size);
  await page.setContent(
    `<style>svg {position: fixed; inset: 0; width: 100vw; height: 100vh}</style>${image.svg}`,
  );
  await page.screenshot({path: image.outputPath});
  console.log(path.relative(process.cwd(), image.outputPath));
}

async function generateImages(): Promise<void> {
  const images: Image[] = [
    {
      svg: readFileSync(path.join(__dirname, 'ios/appIcon.svg'), 'utf8'),
      outputPath: APP_ICON_PATH,
      size: {width: APP_ICON_PIXELS, height: APP_ICON_PIXELS},
    },
    createLaunchBackground(lightColors, 'Light.png'),
    createLaunchBackground(darkColors, 'Dark.png'),
  ];
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of images) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

generateImages();
