/** A rectangle in a page's default user space: origin at the bottom left, before `/Rotate` applies. */
export interface PdfRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Clockwise degrees. */
export type PageRotation = 0 | 90 | 180 | 270;

export interface PageGeometry {
  /** The visible area: `/CropBox` intersected with `/MediaBox`. */
  cropBox: PdfRect;
  rotation: PageRotation;
  userUnit: number;
}

export type FormFieldKind = 'text' | 'checkbox' | 'radio' | 'dropdown' | 'signature' | 'pushButton';

export interface FormWidget {
  pageIndex: number;
  rect: PdfRect;
  /** For a checkbox or radio button, the field value that turns this widget on. Otherwise null. */
  onValue: string | null;
}

export interface FieldOption {
  value: string;
  label: string;
}

export interface FormField {
  /** Fully qualified, and unique within the document. */
  name: string;
  kind: FormFieldKind;
  /** `/TU`, or else a readable form of the name. */
  label: string;
  /** Visible widgets only. */
  widgets: FormWidget[];
  /** The text, a widget's `onValue`, or an option's `value`. Empty when blank or off. */
  value: string;
  /** The choices of a radio group or dropdown. */
  options: FieldOption[];
  isRequired: boolean;
  /** ReadOnly, locked by a signature, or already signed. */
  isLocked: boolean;
  isMultiline: boolean;
  maxLength: number | null;
  /** For a signature field, the fields that its `/Lock` covers. */
  lockedFieldNames: string[];
}

/** Handwriting or typed script as a vector path: origin at the top left, y pointing down. */
export interface VectorMark {
  width: number;
  height: number;
  /** SVG path data with absolute M, L, Q, C and Z commands. */
  pathData: string;
  /** Stroked with round caps at this width, or filled when null. */
  strokeWidth: number | null;
}
