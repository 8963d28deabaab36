// A phone has a camera, so only the browser's sibling adds a test pattern.
export { deviceCallMedia as devCallMedia } from '@/lib/device-call-media';
