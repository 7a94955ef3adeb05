export interface HtmlFrameProps {
  /** A whole document from `buildMailDocument`. */
  document: string;
  /** The workspace's server, from which the document loads inline images. */
  serverUrl: string;
}
