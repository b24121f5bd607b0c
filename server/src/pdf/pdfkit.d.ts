// pdfkit accepts a parsed fontkit font, and @types/pdfkit lacks that overload.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(src: import('fontkit').Font, size?: number): this;
  }
}
