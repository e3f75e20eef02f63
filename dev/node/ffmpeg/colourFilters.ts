/** A source's colour description, in FFmpeg's names. */
export interface ColourTags {
    /** "auto" takes the matrix from the stream. */
    matrix: 'auto' | 'bt601' | 'bt709';
    transfer: string;
    primaries: string;
}

const WIDE_GAMUT_PRIMARIES = ['bt2020', 'smpte432'];

/** ITU-R BT.2408 */
const REFERENCE_WHITE_NITS = 203;

/** Expressions from the signal in register 0 to nits, per channel (ITU-R BT.2100 tables 4 and 5). */
const HDR_TRANSFER_FUNCTIONS: Record<string, string> = {
    'arib-std-b67':
        '1000*pow(if(lte(ld(0),0.5),ld(0)*ld(0)/3,' +
        '(exp((ld(0)-0.55991073)/0.17883277)+0.28466892)/12),1.2)',
    smpte2084:
        '10000*pow(max(pow(ld(0),1/78.84375)-0.8359375,0)/' +
        '(18.8515625-18.6875*pow(ld(0),1/78.84375)),1/0.1593017578125)',
};

/** Reinhard's extended curve on the light in register 1. It reaches 1 at 5 x reference white. */
const TONE_CURVE = 'min(1,ld(1)*(1+ld(1)/25)/(1+ld(1)))';

/** For linear light (ITU-R BT.2407). */
const BT2020_TO_BT709 =
    'rr=1.6605:rg=-0.5876:rb=-0.0728:' +
    'gr=-0.1246:gg=1.1329:gb=-0.0083:' +
    'br=-0.0182:bg=-0.1006:bb=1.1187';

/** With the default flags, each change of matrix darkens the picture by about 2 levels. */
const SCALE_FLAGS = 'flags=bicubic+accurate_rnd+full_chroma_int';
const BT709_OUTPUT = 'out_color_matrix=bt709:out_range=tv';

/** JPEG is full-range BT.601. */
export const BT709_TO_JPEG_FILTERS = [
    `scale=${SCALE_FLAGS}:in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc`,
    'format=yuvj420p',
];

export function isHdrTransfer(transfer: string): boolean {
    return transfer in HDR_TRANSFER_FUNCTIONS;
}

/** `expression` maps register 0 to the result, both from 0 to 1. */
function createLookupFilter(expression: string): string {
    const channel = `'st(0,val/maxval);maxval*(${expression})'`;
    return `lutrgb=r=${channel}:g=${channel}:b=${channel}`;
}

/** Uses lookup tables, because many FFmpeg builds lack the zscale filter that tonemap needs. */
function listToneMappingFilters(transferFunction: string): string[] {
    return [
        'format=gbrp16le',
        createLookupFilter(`st(1,${transferFunction}/${REFERENCE_WHITE_NITS});${TONE_CURVE}`),
        `colorchannelmixer=${BT2020_TO_BT709}`,
        createLookupFilter('pow(ld(0),1/2.4)'),
        `scale=${SCALE_FLAGS}:${BT709_OUTPUT}`,
    ];
}

/** Returns the filters that scale to `width` x `height` in 8-bit, limited-range SDR BT.709. */
export function listConversionFilters(tags: ColourTags, width: number, height: number): string[] {
    const scaleFilter = `scale=${width}:${height}:${SCALE_FLAGS}:in_color_matrix=${tags.matrix}`;
    const transferFunction = HDR_TRANSFER_FUNCTIONS[tags.transfer];
    const gamutFilters = WIDE_GAMUT_PRIMARIES.includes(tags.primaries)
        ? [`colorspace=all=bt709:iall=bt709:iprimaries=${tags.primaries}`]
        : [];
    return [
        ...(transferFunction
            ? [scaleFilter, ...listToneMappingFilters(transferFunction), 'format=yuv420p']
            : [`${scaleFilter}:${BT709_OUTPUT}`, 'format=yuv420p', ...gamutFilters]),
        'setsar=1',
        'setparams=field_mode=prog:range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    ];
}
