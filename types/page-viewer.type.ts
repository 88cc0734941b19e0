/** Renders one page, upright and cropped, to fill `width` by `height`. It handles no touches. */
export interface PageViewerProps {
  uri: string;
  pageIndex: number;
  width: number;
  height: number;
  onLoad?: () => void;
  onError?: (error: unknown) => void;
}
