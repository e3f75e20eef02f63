import { readFileSync, writeFileSync } from 'node:fs';

import { FPS } from '@mosh-engine';
import type { JSHandle, Page } from '@playwright/test';

import { encodeClip, extractStill } from './ffmpeg';

const SCENE_NAMES = ['sunset', 'dahlia', 'marble', 'ridges'];
const CLIP_SIZE = { width: 720, height: 1280 };
const FRAME_COUNT = 4 * FPS;
const CRF = 26;
const STILL_SECONDS = 1;
const STILL_WIDTH = 360;

/** One triangle that covers the viewport. */
const VERTEX_SOURCE = `#version 300 es
void main() {
    gl_Position = vec4(gl_VertexID == 1 ? 3 : -1, gl_VertexID == 2 ? 3 : -1, 0, 1);
}`;

/** Returns the scene at `seconds` as a base64 PNG. */
type DrawFrame = (seconds: number) => string;

function createFragmentSource(sceneName: string): string {
    return `#version 300 es
precision highp float;
precision highp int;
uniform float elapsedSeconds;
out vec4 fragmentColor;
${readFileSync('scripts/assets/scenes/common.glsl', 'utf8')}
${readFileSync(`scripts/assets/scenes/${sceneName}.glsl`, 'utf8')}
void main() {
    vec2 size = vec2(${CLIP_SIZE.width}, ${CLIP_SIZE.height});
    fragmentColor = vec4(renderScene((gl_FragCoord.xy - 0.5 * size) / size.y, elapsedSeconds), 1);
}`;
}

function compileScene(page: Page, sceneName: string): Promise<JSHandle<DrawFrame>> {
    return page.evaluateHandle(
        ({ size, vertexSource, fragmentSource }): DrawFrame => {
            const canvas = Object.assign(document.createElement('canvas'), size);
            const gl = canvas.getContext('webgl2', { alpha: false, antialias: false });
            if (!gl) throw new Error('The browser has no WebGL2 context');
            const program = gl.createProgram();
            for (const [type, source] of [
                [gl.VERTEX_SHADER, vertexSource],
                [gl.FRAGMENT_SHADER, fragmentSource],
            ] as const) {
                const shader = gl.createShader(type);
                if (!shader) throw new Error(`createShader(${type}) returned null`);
                gl.shaderSource(shader, source);
                gl.compileShader(shader);
                if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) {
                    throw new Error(`compileShader failed: ${gl.getShaderInfoLog(shader)}`);
                }
                gl.attachShader(program, shader);
            }
            gl.linkProgram(program);
            gl.useProgram(program);
            return (seconds) => {
                gl.uniform1f(gl.getUniformLocation(program, 'elapsedSeconds'), seconds);
                gl.drawArrays(gl.TRIANGLES, 0, 3);
                return canvas.toDataURL().replace('data:image/png;base64,', '');
            };
        },
        {
            size: CLIP_SIZE,
            vertexSource: VERTEX_SOURCE,
            fragmentSource: createFragmentSource(sceneName),
        },
    );
}

/** Writes a clip and a still for each shader in scenes/. */
export async function generateDemoClips(page: Page, temporaryDirectory: string): Promise<void> {
    for (const sceneName of SCENE_NAMES) {
        const scene = await compileScene(page, sceneName);
        const framePrefix = `${temporaryDirectory}/${sceneName}`;
        for (let index = 0; index < FRAME_COUNT; index++) {
            const png = await scene.evaluate((drawFrame, time) => drawFrame(time), index / FPS);
            writeFileSync(`${framePrefix}-${index}.png`, png, 'base64');
        }
        const clipPath = `assets/demo/${sceneName}.mp4`;
        encodeClip(['-framerate', `${FPS}`, '-i', `${framePrefix}-%d.png`], CRF, clipPath);
        extractStill(clipPath, STILL_SECONDS, STILL_WIDTH, `assets/images/${sceneName}.jpg`);
    }
}
