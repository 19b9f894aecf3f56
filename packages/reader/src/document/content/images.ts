import type { ReaderImage } from '../../events';
import { requestImageUri } from '../channel';

/** The longer side of a rasterised SVG image, in pixels. */
const RASTER_SIZE = 2_048;

function replaceWithPlaceholder(image: HTMLImageElement) {
  const placeholder = document.createElement('span');
  Object.assign(placeholder.dataset, image.dataset, { remoteImage: '', alt: image.alt });
  placeholder.setAttribute('role', 'img');
  placeholder.setAttribute('aria-label', image.alt || 'Image');
  image.replaceWith(placeholder);
}

/** Centers a block that has nothing but images, unless the file formats it. */
function centerIllustration(image: HTMLImageElement) {
  const block = image.closest<HTMLElement>('p, div, figure');
  if (block?.textContent.trim() === '' && !block.closest('[data-format]')) {
    block.dataset.format = 'center';
  }
}

/** Resolves once `image` has its size, or has been replaced by a placeholder. */
export async function loadImage(image: HTMLImageElement): Promise<void> {
  centerIllustration(image);
  const uri = await requestImageUri(image.dataset.image ?? '');
  if (uri !== null) {
    await new Promise((resolve) => {
      image.onload = image.onerror = resolve;
      image.src = uri;
    });
  }
  if (image.naturalWidth === 0) replaceWithPlaceholder(image);
}

function rasterizeImage(image: HTMLImageElement): string {
  const scale = RASTER_SIZE / Math.max(image.naturalWidth, image.naturalHeight);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.naturalWidth * scale);
  canvas.height = Math.ceil(image.naturalHeight * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL();
}

/** Describes the loaded `image` for React Native, whose `Image` cannot decode SVG. */
export function describeImage(image: HTMLImageElement): ReaderImage {
  return {
    uri: /^data:image\/svg/i.test(image.src) ? rasterizeImage(image) : image.src,
    description: image.alt,
    aspectRatio: image.naturalWidth / image.naturalHeight,
  };
}
