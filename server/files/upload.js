import multipart from '@fastify/multipart';
import {fileTooLarge, noFile} from '../../rules/problems/uploads.js';
import {LIMITS} from '../../rules/terms.js';

/** Lets the routes of one plugin take a file. */
export const registerUploads = (app) => app.register(multipart, {limits: {fileSize: LIMITS.importBytes, files: 1, fields: 10, fieldSize: 1024}});

/** The one file of a multipart request. */
export const readUpload = async (request) => {
    try {
        const part = await request.file();

        return {name: part.filename, bytes: await part.toBuffer()};
    } catch (error) {
        // No part, another content type and a body that breaks off all have the same remedy.
        throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? fileTooLarge() : noFile();
    }
};
