// Serves a static web build on loopback: node scripts/serve-build.mjs FOLDER PORT
import { createServer } from 'node:http';
import sirv from 'sirv';

const [folder, port] = process.argv.slice(2);
createServer(sirv(folder, { single: true, etag: true })).listen(Number(port), 'localhost');
