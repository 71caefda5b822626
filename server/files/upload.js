import multipart from '@fastify/multipart';
import {fileTooLarge, noFile} from '../../rules/problems/uploads.js';
import {LIMITS} from '../../rules/terms.js';

/** Lets the routes of one plugin take a file. */
export const registerUploads = (app) => app.register(multipart, {limits: {fileSize: LIMITS.importBytes, files: 1, fields: 10, fieldSize: 1024}});

/** The one file of a multipart request. */
export const readUpload = async (request) => {
    try {
        const part = await request.file();
        const bytes = await part.toBuffer();

        // toBuffer misses the limit when it falls between two chunks, and hands back the cut-off file.
        if (part.file.truncated) {
            throw new request.server.multipartErrors.RequestFileTooLargeError();
        }

        return {name: part.filename, bytes};
    } catch (error) {
        // No part, another content type and a body that breaks off all have the same remedy.
        throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? fileTooLarge() : noFile();
    }
};
