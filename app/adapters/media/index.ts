import type { MediaServices } from '../../src/services/media';
import { capture } from './capture';
import { keptFiles } from './files';
import { Photo, Video } from './views';

export const media: MediaServices = { capture, files: keptFiles, Photo, Video };
