import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { uniqBy } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { getCachedImageUrl } from '../api/articleApi';
import type { CoreServices } from '../core/createCoreServices';
import { downloadMediaFile } from '../core/downloadMediaFile';
import type { FileLocation } from '../core/fileStore';
import { getArticle, listExistingArticleIds } from '../database/repositories/articleRepository';
import { type ArticleImage, listImages } from './blocks';
import { buildArticleDocument, createImageFromUrl, getLeadImage } from './buildArticleDocument';

export interface ArticleImages {
  /** Lists the URIs to try, in order: the saved file, the server's cache and the publisher. */
  listImageUris(image: ArticleImage, articleId?: number): Promise<string[]>;
  findSavedImageUri(articleId: number, imageUrl: string): Promise<string | null>;
  /** Downloads the article's images that are not saved yet. Returns whether all are now saved. */
  saveImages(articleId: number): Promise<boolean>;
  /** Deletes the saved images of articles that no longer exist. */
  deleteOrphanedImages(): Promise<void>;
}

type Dependencies = Pick<CoreServices, 'apiClient' | 'database' | 'fileStore'>;

/** In pixels: a phone's width at 3x density, and a tablet's column at 2x. */
const CACHED_IMAGE_WIDTH = 1280;
const MAX_SAVED_IMAGE_COUNT = 60;
const MAX_IMAGE_BYTES = 10_000_000;
const DOWNLOAD_CONCURRENCY = 3;

function getLocation(articleId: number, imageUrl: string): FileLocation {
  return {
    directory: 'images',
    name: `${articleId}-${bytesToHex(sha256(utf8ToBytes(imageUrl)))}`,
  };
}

function parseArticleId(fileName: string): number {
  return Number.parseInt(fileName, 10);
}

export function createArticleImages({
  apiClient,
  database,
  fileStore,
}: Dependencies): ArticleImages {
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);

  function getCacheUrl({ imageId }: ArticleImage): string | null {
    return imageId && getCachedImageUrl(apiClient, imageId, CACHED_IMAGE_WIDTH);
  }

  function downloadImage(location: FileLocation, url: string): Promise<string> {
    const controller = new AbortController();
    return downloadMediaFile(fileStore, location, url, {
      signal: controller.signal,
      onProgress({ bytesWritten }) {
        if (bytesWritten > MAX_IMAGE_BYTES) controller.abort();
      },
    });
  }

  async function saveImage(articleId: number, image: ArticleImage): Promise<string> {
    const location = getLocation(articleId, image.url);
    const savedUri = await fileStore.getFileUri(location);
    if (savedUri) return savedUri;
    const cacheUrl = getCacheUrl(image);
    if (!cacheUrl) return downloadImage(location, image.url);
    return downloadImage(location, cacheUrl).catch(() => downloadImage(location, image.url));
  }

  function findSavedImageUri(articleId: number, imageUrl: string): Promise<string | null> {
    return fileStore.getFileUri(getLocation(articleId, imageUrl));
  }

  return {
    findSavedImageUri,
    async listImageUris(image, articleId) {
      const savedUri = articleId ? await findSavedImageUri(articleId, image.url) : null;
      return [savedUri, getCacheUrl(image), image.url].filter((uri) => uri !== null);
    },

    async saveImages(articleId) {
      const article = await getArticle(database, articleId);
      if (!article) return true;
      const { blocks } = buildArticleDocument(article);
      const leadImage = getLeadImage(article, blocks);
      const images = leadImage ? [leadImage] : listImages(blocks).slice(0, MAX_SAVED_IMAGE_COUNT);
      const uniqueImages = uniqBy(images, ({ url }) => url);
      const results = await Promise.allSettled(
        uniqueImages.map((image) => limitConcurrency(saveImage, articleId, image)),
      );
      const { imageUrl } = article;
      if (imageUrl && images.every(({ url }) => url !== imageUrl)) {
        // Only lists show this thumbnail, so the article is complete even if its download fails.
        await Promise.allSettled([
          limitConcurrency(saveImage, articleId, createImageFromUrl(imageUrl)),
        ]);
      }
      return results.every((result) => result.status === 'fulfilled');
    },

    async deleteOrphanedImages() {
      const fileNames = (await fileStore.listFiles('images')).map((file) => file.name);
      const existingIds = new Set(
        await listExistingArticleIds(database, fileNames.map(parseArticleId)),
      );
      for (const name of fileNames) {
        if (!existingIds.has(parseArticleId(name))) {
          await fileStore.deleteFile({ directory: 'images', name });
        }
      }
    },
  };
}
