/** Renders one page, upright and cropped, to fill `width` by `height`. It handles no touches. */
export interface PageViewerProps {
  uri: string;
  pageIndex: number;
  width: number;
  height: number;
  /** The upright width of the document's first page divided by this page's. */
  firstPageWidthRatio: number;
  onLoad?: () => void;
  onError?: (error: unknown) => void;
}
