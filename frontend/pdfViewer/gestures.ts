import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { getElement } from './dom';
import { applyZoom, clampZoomFactor, getZoom, type Point } from './zoom';

const DOUBLE_TAP_ZOOM = 2.5;
/** A double tap below this zoom zooms in; at or above it, it fits the width. */
const DOUBLE_TAP_THRESHOLD = 1.1;

interface Fingers {
  center: Point;
  distance: number;
}

function measureFingers({ touches }: TouchEvent): Fingers | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) || 1,
  };
}

/** A pinch stretches the drawn pages with a CSS transform; they are redrawn once, when it ends. */
export function enablePinchZoom(viewer: PDFViewer): void {
  const { container } = viewer;
  const pages = getElement('pages');
  let pinch: { start: Fingers; center: Point; factor: number } | null = null;

  function startPinch(event: TouchEvent): void {
    const start = measureFingers(event);
    if (!start || pinch) return;
    pinch = { start, center: start.center, factor: 1 };
    const { left, top } = pages.getBoundingClientRect();
    pages.style.transformOrigin = `${start.center.x - left}px ${start.center.y - top}px`;
  }

  function updatePinch(event: TouchEvent): void {
    const fingers = measureFingers(event);
    if (!pinch || !fingers) return;
    if (event.cancelable) event.preventDefault();
    const { start } = pinch;
    const { center } = fingers;
    pinch = { start, center, factor: clampZoomFactor(viewer, fingers.distance / start.distance) };
    pages.style.transform = `translate(${center.x - start.center.x}px, ${center.y - start.center.y}px) scale(${pinch.factor})`;
  }

  function endPinch(event: TouchEvent): void {
    if (!pinch || measureFingers(event)) return;
    pages.style.transform = '';
    applyZoom(viewer, pinch.factor, pinch.start.center, pinch.center);
    pinch = null;
  }

  container.addEventListener('touchstart', startPinch);
  container.addEventListener('touchmove', updatePinch, { passive: false });
  container.addEventListener('touchend', endPinch);
  container.addEventListener('touchcancel', endPinch);
}

export function enableDoubleTapZoom(viewer: PDFViewer): void {
  viewer.container.addEventListener('dblclick', ({ clientX, clientY }) => {
    const zoom = getZoom(viewer);
    const nextZoom = zoom < DOUBLE_TAP_THRESHOLD ? DOUBLE_TAP_ZOOM : 1;
    applyZoom(viewer, nextZoom / zoom, { x: clientX, y: clientY });
  });
}
