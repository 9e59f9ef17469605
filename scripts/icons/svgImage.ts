export interface SvgImage {
  /** The output path under assets/images, without its extension. */
  name: string;
  svg: string;
}
