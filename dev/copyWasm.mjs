// The browser's chart and scanner would otherwise fetch these from a CDN.
import { cpSync } from 'node:fs';

cpSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');
cpSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm', 'public/zxing_reader.wasm');
