import {
  drawBand,
  drawCircle,
  drawPath,
  drawRect,
  drawRow,
  getCyclic,
  mixColors,
  placeShape,
  type Random,
  repeatShape,
  SCENE_RADIUS,
  strokePath,
} from './svg';

interface Palette {
  readonly zenith: string;
  readonly horizon: string;
  readonly light: string;
  readonly far: string;
  readonly near: string;
  readonly accent: string;
  readonly isNight: boolean;
}

type Painter = (palette: Palette, random: Random) => string;

function parsePalette(text: string): Palette {
  const getColor = (index: number): string => `#${text.split(' ')[index]}`;
  const [zenith, horizon, light] = [getColor(0), getColor(1), getColor(2)];
  const [far, near, accent] = [getColor(3), getColor(4), getColor(5)];
  return { zenith, horizon, light, far, near, accent, isNight: text.endsWith('night') };
}

const PALETTES = [
  '2f8fe0 cdeeff fff6c9 7fa8dc 12506b ffd23f',
  '6a3fb5 ffb070 fff0b8 e0689a 34206b ffd166',
  '14123f 8a4fc7 fff3d1 5b46a8 17133d ffcf5c night',
  '19a7b5 ffe9b8 fffbe8 f0a35e 8a2f2a 1f7a5c',
  '071a38 14707a eafff6 2b7f92 06202f 6dffc0 night',
  'ff8fab ffe9d6 fffdf2 9fd69a 1b6b4f ff5d73',
  '0d0b2e 43289b ffd9a0 7a66d9 1d1650 ff7ac2 night',
  '18b6e8 e2fbff fffbe0 3fd6cf 056a9b ff6b57',
  'f5a623 fff1c2 fffdf0 c9b458 2c5238 ff6b4a',
  'a48cf5 ffd9e2 fff8ec b48ad9 3b2a78 ff8fab',
  '0f8f80 d8f7d4 fffde3 6cc5a0 0b4446 ffc233',
].map(parsePalette);

const CLOUD = 'M-130 0a42 42 0 0 1 30-70a62 62 0 0 1 115-22a48 48 0 0 1 72 30a32 32 0 0 1 18 62z';
const PINE = 'M0-230l42 85h-20l44 80h-24l46 85H-88l46-85h-24l44-80h-20z';
const LEAF = 'M0 0C-70-70-55-190 0-260C55-190 70-70 0 0z';
const CLOSE_TO_BOTTOM = `V${SCENE_RADIUS}H${-SCENE_RADIUS}z`;

const getDepthColor = ({ far, near }: Palette, depth: number): string =>
  mixColors(far, near, depth);

function drawHills(top: number, amplitude: number, period: number, fill: string, random: Random) {
  const phase = random(0, 7);
  const getY = (x: number): number => top + amplitude * Math.sin(x / period + phase);
  return drawPath(`M${drawRow(12, (x) => `${x} ${getY(x)} `)}${CLOSE_TO_BOTTOM}`, fill);
}

const drawSky: Painter = ({ zenith, horizon, light, isNight }, random) => {
  const [x, y] = [random(240, 400) * Math.sign(random(-1, 1)), random(-430, -260)];
  const radius = isNight ? 62 : random(85, 125);
  const drawStar = (starX: number): string =>
    drawCircle(starX, random(-1200, 200), random(1.5, 5), light, random(0.4, 1));
  const drawCloud = (cloudX: number): string =>
    placeShape(drawPath(CLOUD, '#ffffff', 0.8), cloudX, random(-720, -220), random(0.7, 1.3));
  return [
    `<linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-750" y2="200"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>`,
    drawBand(-SCENE_RADIUS, 'url(#sky)'),
    repeatShape(4, (ring) => drawCircle(x, y, radius * (1 + ring * 0.55), light, ring ? 0.11 : 1)),
    isNight ? drawRow(9, drawStar) : drawRow(410, drawCloud),
  ].join('');
};

const drawMountains: Painter = (palette, random) =>
  repeatShape(3, (layer) => {
    const peak =
      drawPath('M0 0L900 1000H-900z', getDepthColor(palette, layer * 0.27)) +
      (layer === 0 ? drawPath('M0 0l126 140l-62-24l-40 52l-44-54l-46 36l-52-19z', '#ffffff') : '') +
      drawPath('M0 0l30 170l-50 110l200 720H900z', palette.near, 0.2);
    return drawRow(400, (x) =>
      placeShape(peak, x + random(-90, 90), layer * 200 + random(-270, -90)),
    );
  });

const drawForest: Painter = (palette, random) =>
  repeatShape(4, (layer) => {
    const [top, color] = [110 + layer * 170, getDepthColor(palette, layer * 0.22)];
    const drawPine = (x: number): string =>
      placeShape(drawPath(PINE, color), x, top + 15, random(0.6, 1.1) + layer * 0.25);
    return drawRow(85 + layer * 45, drawPine) + drawHills(top, 20, 200, color, random);
  });

const drawAurora: Painter = (palette, random) =>
  drawRow(9, (x) => {
    const y = -260 + 130 * Math.sin(x / 230) - x * 0.14;
    return repeatShape(5, (step) =>
      strokePath(`M${x} ${y}v${-random(50, 90) * (step + 1)}`, palette.accent, 16, 0.07),
    );
  }) + drawForest(palette, random);

const drawCity: Painter = (palette, random) =>
  repeatShape(3, (layer) =>
    drawRow(150, (x) => {
      const color = getDepthColor(palette, layer * 0.35);
      const windows = repeatShape(51, (index) => {
        const bounds = [20 + (index % 3) * 36, 30 + Math.floor(index / 3) * 52, 20, 28, 3];
        return random(0, 1) < 0.45
          ? drawRect(bounds, palette.isNight ? palette.accent : palette.light, 0.3 + layer * 0.3)
          : '';
      });
      const spire = random(0, 1) < 0.3 ? drawPath('M25 1v-40h32l9-110l9 110h32v40z', color) : '';
      const tower = drawRect([0, 0, 132, 1500], color) + spire + windows;
      return placeShape(tower, x + layer * 55, layer * 210 + random(-220, 90));
    }),
  );

const drawSea: Painter = (palette, random) => {
  const boat =
    drawPath('M6-20V-210Q95-110 100-20z', '#ffffff') +
    drawPath('M-6-20V-165L-80-20z', palette.accent) +
    drawPath('M-95-8H110L75 30H-65z', palette.near);
  return [
    drawHills(150, 110, 210, mixColors(palette.horizon, palette.near, 0.25), random),
    repeatShape(6, (layer) =>
      drawHills(
        150 + layer * 105,
        layer * 4,
        22 + layer * 6,
        getDepthColor(palette, layer * 0.1),
        random,
      ),
    ),
    placeShape(boat, -400, 220, 1.1, -4),
    placeShape(boat, 410, 170, 0.65, 3),
  ].join('');
};

const drawDesert: Painter = (palette, random) => {
  const mesa = drawPath(
    'M-260 420l130-190l22-230h90l14 50h22l10-34h70l26 214l150 190z',
    getDepthColor(palette, 0.4),
  );
  const cactus = strokePath('M0 0V-300M0-110H-75V-210M0-160H72V-250', palette.accent, 48);
  return [
    drawRow(760, (x) => placeShape(mesa, x, random(-150, -40))),
    repeatShape(3, (layer) =>
      drawHills(220 + layer * 170, 42, 240, getDepthColor(palette, layer * 0.14), random),
    ),
    placeShape(cactus, -500, 520),
    placeShape(cactus, 470, 440, 0.8),
  ].join('');
};

const drawBalloons: Painter = (palette, random) => {
  const drawBalloon = (color: string): string =>
    drawPath('M-24 120C-190-30-90-130 0-130S190-30 24 120z', color) +
    drawPath('M-10 120C-80-30-40-130 0-130S80-30 10 120z', palette.light) +
    strokePath('M-20 120l6 34M20 120l-6 34', palette.near, 3) +
    drawRect([-20, 150, 40, 30, 6], '#7a4a2b');
  const colors = [palette.accent, '#6155f5', '#ffb627'];
  return (
    repeatShape(4, (layer) =>
      drawHills(170 + layer * 140, 65, 220, getDepthColor(palette, layer * 0.17), random),
    ) +
    drawRow(290, (x, index) =>
      placeShape(
        drawBalloon(getCyclic(colors, index)),
        x,
        index % 2 ? random(-620, -440) : random(-280, -100),
        random(0.5, 1),
      ),
    )
  );
};

const drawSpace: Painter = (palette, random) => {
  const planet =
    strokePath('M-230 0a230 50 0 0 1 460 0', palette.light, 20) +
    drawCircle(0, 0, 135, palette.accent) +
    drawPath('M0-135a135 135 0 0 1 0 270a190 190 0 0 0 0-270', palette.near, 0.25) +
    strokePath('M-230 0a230 50 0 0 0 460 0', palette.light, 20);
  const crater = drawPath('M-80 0a80 24 0 1 0 0-1z', palette.near, 0.35);
  return [
    placeShape(planet, -150, -470, 1, -18),
    drawCircle(0, 3200, 3000, palette.far),
    drawRow(90, (x) => placeShape(crater, x, random(300, 700) + x ** 2 / 5500, random(0.4, 1.1))),
  ].join('');
};

/** A foreground covers the cropped lower edge of the subject. */
const drawFoliage: Painter = (palette, random) => {
  const flower =
    repeatShape(5, (petal) =>
      placeShape(drawCircle(0, -20, 16, palette.accent), 0, 0, 1, petal * 72),
    ) + drawCircle(0, 0, 11, palette.light);
  return repeatShape(4, (layer) => {
    const [top, color] = [830 + layer * 140, getDepthColor(palette, 0.55 + layer * 0.15)];
    const leaf = drawPath(LEAF, color) + strokePath('M0-20V-210', palette.far, 4, 0.5);
    return (
      drawRow(70, (x) => placeShape(leaf, x, top + 40, random(0.6, 0.95), random(-40, 40))) +
      drawBand(top, color) +
      drawRow(270, (x) =>
        placeShape(flower, x + random(-90, 90), top - random(20, 110), random(0.6, 1.1)),
      )
    );
  });
};

const drawWaves: Painter = (palette) =>
  repeatShape(5, (layer) => {
    const crests = `M${-SCENE_RADIUS - layer * 100} ${700 + layer * 105}${drawRow(170, () => 'q100 110 200 0')}`;
    return (
      drawPath(crests + CLOSE_TO_BOTTOM, getDepthColor(palette, 0.4 + layer * 0.15)) +
      strokePath(crests, '#ffffff', 12, 0.9)
    );
  });

const drawCloudBank: Painter = (palette, random) =>
  repeatShape(3, (layer) => {
    const [top, color] = [
      830 + layer * 150,
      mixColors(palette.far, '#ffffff', 0.45 + layer * 0.22),
    ];
    return (
      drawRow(150, (x) => drawCircle(x + layer * 60, top, random(85, 145), color)) +
      drawBand(top, color)
    );
  });

const drawDunes: Painter = (palette, random) =>
  repeatShape(4, (layer) =>
    drawHills(760 + layer * 120, 55, 230, getDepthColor(palette, 0.46 + layer * 0.18), random),
  );

const LAYOUTS: readonly (readonly [terrain: Painter, foreground: Painter])[] = [
  [drawMountains, drawFoliage],
  [drawSea, drawWaves],
  [drawCity, drawCloudBank],
  [drawDesert, drawDunes],
  [drawAurora, drawCloudBank],
  [drawBalloons, drawFoliage],
  [drawSpace, drawDunes],
  [drawSea, drawWaves],
  [drawForest, drawFoliage],
  [drawCity, drawFoliage],
];

/** Draws `subject` into a landscape. Each of the first 110 indices has its own layout and palette pair. */
export function drawLandscape(index: number, subject: string, random: Random): string {
  const palette = getCyclic(PALETTES, index);
  const [drawTerrain, drawForeground] = getCyclic(LAYOUTS, index);
  return (
    drawSky(palette, random) +
    drawTerrain(palette, random) +
    subject +
    drawForeground(palette, random)
  );
}
