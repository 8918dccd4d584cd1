export const VIEWPORTS = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscapePhone: { width: 844, height: 390 },
  portraitTablet: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};
