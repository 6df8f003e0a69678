import type {
  ImageSourceResult,
  ImageSources,
} from '../../src/services/imageSources';

export class FakeImageSources implements ImageSources {
  /** What every source delivers next. */
  result: ImageSourceResult = { status: 'cancelled' };

  camera = async () => this.result;
  photos = async () => this.result;
  clipboard = async () => this.result;
}
