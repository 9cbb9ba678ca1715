import { fieldLimits } from '../../api/fieldLimits';
import type { SignaturePath } from '../../api/schema';

export const SIGNATURE_WIDTH = 1000;
export const SIGNATURE_HEIGHT = 400;

interface Point {
  x: number;
  y: number;
}

/** The stroke begins with a zero-length line, so that a tap draws a dot. */
export function startStroke(path: SignaturePath, point: Point, padWidth: number): SignaturePath {
  const coordinates = formatCoordinates(point, padWidth);
  return appendCommands(path, `M${coordinates} L${coordinates}`);
}

export function extendStroke(path: SignaturePath, point: Point, padWidth: number): SignaturePath {
  const command = `L${formatCoordinates(point, padWidth)}`;
  // The path is empty when it was cleared during the stroke.
  return path === '' || path.endsWith(command) ? path : appendCommands(path, command);
}

function appendCommands(path: SignaturePath, commands: string): SignaturePath {
  const extendedPath = `${path} ${commands}`.trimStart();
  return extendedPath.length > fieldLimits.Signature.path.maxLength ? path : extendedPath;
}

/** Scales `point` from the pad to the signature box, and clamps it to that box. */
function formatCoordinates({ x, y }: Point, padWidth: number): string {
  const scaleCoordinate = (value: number, maximum: number): number =>
    Math.min(Math.max(Math.round((value * SIGNATURE_WIDTH) / padWidth), 0), maximum);
  return `${scaleCoordinate(x, SIGNATURE_WIDTH)} ${scaleCoordinate(y, SIGNATURE_HEIGHT)}`;
}
