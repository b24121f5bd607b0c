import express, { type RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from './errors.ts';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

const parseJson = express.json({ limit: '1mb' });

const parseMultipart = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20 },
}).single('file');

export const readJsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, (error?: { type?: string }) => {
    if (!error) return next();
    next(
      error.type === 'entity.too.large'
        ? new ApiError(413, 'body_too_large', 'The request is larger than the 1 MB limit.')
        : new ApiError(400, 'malformed_body', 'The request body is not valid JSON.'),
    );
  });
};

export const readMultipartBody: RequestHandler = (request, response, next) => {
  parseMultipart(request, response, (error?: unknown) => {
    if (!error) return next();
    next(
      error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
        ? new ApiError(413, 'file_too_large', 'The file is larger than the 20 MB limit.')
        : new ApiError(400, 'malformed_body', 'The upload was incomplete. Please try again.'),
    );
  });
};
