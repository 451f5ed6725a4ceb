// Why a status is refused.
export const STATUS_REFUSALS = [
  'drawing-full',
  'status-empty',
  'status-gone',
  'status-too-long',
  'status-video-too-long',
] as const;
