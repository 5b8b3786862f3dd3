let lastActivityTime = Date.now();

export function recordUserActivity(): void {
  lastActivityTime = Date.now();
}

export function getIdleSeconds(): number {
  return Math.max(0, Math.floor((Date.now() - lastActivityTime) / 1000));
}
