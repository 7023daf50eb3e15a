function getLuminance(color: string): number {
  if (!/^#[0-9A-F]{6}$/i.test(color)) throw new Error(`color must be #RRGGBB, got ${color}`);
  const getChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** The WCAG 2 contrast ratio of two opaque colours, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
