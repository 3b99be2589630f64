import sharp from 'sharp';

import { launchChromium } from '../node/launchChromium';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import { createTesseractTextRecognizer } from '../node/tesseractTextRecognizer';
import { SAMPLES_DIRECTORY } from '../samples/readSample';
import { SAMPLE_NAMES } from '../samples/sampleNames';
import { runCommand } from './runCommand';

runCommand(async () => {
  const files = createNodeFileSystem(SAMPLES_DIRECTORY);
  const recognizer = createTesseractTextRecognizer(files);
  const browser = await launchChromium();
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });

  for (const name of SAMPLE_NAMES) {
    await page.goto(files.resolveUri(`source/${name}.html`));
    const image = sharp(await page.locator('body').screenshot());
    await files.writeFile(
      `${name}.jpg`,
      await image.jpeg({ quality: 70, mozjpeg: true }).toBuffer(),
    );
    const result = await recognizer.recognizeText(`${name}.jpg`, 'latin');
    await files.writeFile(`${name}.ocr.json`, `${JSON.stringify(result)}\n`);
    console.log(`${name}.jpg: ${result.blocks.length} text blocks`);
  }
  await browser.close();
});
