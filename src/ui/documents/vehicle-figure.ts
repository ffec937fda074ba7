import type { SegmentState, VehicleSegment } from '@/domain/vehicle-segments';
import { describeVehicle, SEGMENT_STATE_LABELS } from '@/ui/vehicle/vehicle-description';
import {
  CAB_PATH,
  getVehicleGeometry,
  HEADLIGHT_PATH,
  VEHICLE_HEIGHT,
  WHEEL_CENTER_Y,
  WHEEL_RADIUS,
} from '@/ui/vehicle/vehicle-geometry';

import { buildFixedBlock, buildRow, buildStack, type Block } from './layout/blocks';
import { html, type Markup } from './layout/html';
import { buildText, TEXT_STYLES } from './layout/text';
import { estimateTextWidth } from './layout/text-metrics';
import { layOutCargoBoxes, type CargoBox } from './vehicle-boxes';

/** The drawing is scaled from this width to that of the page. */
const VIEW_WIDTH = 600;
const MARKER_RADIUS = 9.5;
const MARKER_PADDING = 2.5;
const LOAD_LABEL_HEIGHT = 10;
const STOP_FONT_SIZE = 11;
const LOAD_FONT_SIZE = 8;
/** The states that are drawn differently from ordinary cargo. */
const LEGEND_STATES: SegmentState[] = ['blocked', 'not-loaded'];

const GEOMETRY = getVehicleGeometry(VIEW_WIDTH);

function fitsLoadLabel({ bounds, loadLabel }: CargoBox): boolean {
  return estimateTextWidth(loadLabel, LOAD_FONT_SIZE) < bounds.width;
}

/** A circle around the origin, which stretches to a pill for a range of stops. */
function renderStopMarker({ bounds, stopLabel }: CargoBox): Markup {
  const labelWidth = estimateTextWidth(stopLabel, STOP_FONT_SIZE) + 2 * MARKER_PADDING;
  const width = Math.min(bounds.width, Math.max(2 * MARKER_RADIUS, labelWidth));
  return html`<rect
      class="stop-circle"
      x="${-width / 2}"
      y="${-MARKER_RADIUS}"
      width="${width}"
      height="${2 * MARKER_RADIUS}"
      rx="${MARKER_RADIUS}"
    />
    <text y="0.35em" font-size="${STOP_FONT_SIZE}" font-weight="600">${stopLabel}</text>`;
}

function renderCargoBox(box: CargoBox, hasLoadLabel: boolean): Markup {
  const { x, y, width, height } = box.bounds;
  const markerY = (hasLoadLabel ? height - LOAD_LABEL_HEIGHT : height) / 2;
  const loadLabel = html`<text y="${height - 5}" font-size="${LOAD_FONT_SIZE}"
    >${box.loadLabel}</text
  >`;
  return html`<g transform="translate(${x + width / 2} ${y})">
    <g class="cargo-box ${box.state}">
      <rect x="${-width / 2}" width="${width}" height="${height}" rx="5" />
      ${hasLoadLabel && loadLabel}
    </g>
    <g transform="translate(0 ${markerY})">${renderStopMarker(box)}</g>
  </g>`;
}

function renderWheel(centerX: number): Markup {
  return html`<g transform="translate(${centerX} ${WHEEL_CENTER_Y})">
    <circle class="cutout" r="${WHEEL_RADIUS + 4}" />
    <circle class="line" r="${WHEEL_RADIUS}" stroke-width="4" />
  </g>`;
}

function buildLegend(boxes: readonly CargoBox[], hasLoadLabels: boolean): Block {
  const keys = LEGEND_STATES.filter((state) => boxes.some((box) => box.state === state)).map(
    (state) => html`<span class="swatch ${state}"></span>${SEGMENT_STATE_LABELS[state]}`,
  );
  const text = hasLoadLabels ? 'Stops, with their load numbers below' : 'Numbers are stops';
  const explanation = html`<p class="detail legend">${text}${keys}</p>`;
  return buildRow([
    { content: buildText('Front · load first', 'caption'), width: 130 },
    { content: buildFixedBlock(explanation, TEXT_STYLES.detail.lineHeight) },
    { content: buildText('Door · load last', 'caption'), width: 130, align: 'right' },
  ]);
}

export function buildVehicleFigure(segments: readonly VehicleSegment[]): Block {
  const boxes = layOutCargoBoxes(segments, GEOMETRY.cargoArea);
  const hasLoadLabels = boxes.every(fitsLoadLabel);
  const drawing: Block = {
    markup: html`<svg
      class="vehicle"
      role="img"
      aria-label="${describeVehicle(segments)}"
      viewBox="0 0 ${VIEW_WIDTH} ${VEHICLE_HEIGHT}"
    >
      <path d="${CAB_PATH}" fill-rule="evenodd" />
      <path d="${GEOMETRY.chassisPath}" />
      <path class="cutout" d="${HEADLIGHT_PATH}" />
      <path class="line" d="${GEOMETRY.bodyPath}" stroke-width="1.5" />
      <path class="line" d="${GEOMETRY.doorPath}" stroke-width="1.5" stroke-dasharray="5 4" />
      ${GEOMETRY.wheelCentersX.map(renderWheel)}
      ${boxes.map((box) => renderCargoBox(box, hasLoadLabels))}
    </svg>`,
    estimateHeight: (width) => (VEHICLE_HEIGHT * width) / VIEW_WIDTH,
  };
  return buildStack([drawing, buildLegend(boxes, hasLoadLabels)], 2);
}
