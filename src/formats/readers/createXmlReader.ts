/// <reference path="./saxen.d.ts" />
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';
import {decodeXML} from 'entities/decode';
import {Parser} from 'saxen';
import {ImportError} from '../ImportError';
import {BYTES_PER_MEGABYTE} from '../limits';
import {createGpxHandler} from './createGpxHandler';
import {createTcxHandler} from './createTcxHandler';
import type {ActivityReader, XmlHandler} from './types';

/**
 * The parser scans an unfinished token again with each chunk, so a token
 * without an end would take quadratic time.
 */
const MAX_BYTES_BETWEEN_ELEMENTS = BYTES_PER_MEGABYTE;

/** XML allows `lat = "1"`, but saxen drops an attribute written that way. */
const SPACED_COORDINATE_PATTERN = /(lat|lon)(?:\s+=\s*|=\s+)(?=["'])/g;

function createHandler(rootName: string): XmlHandler {
  switch (rootName) {
    case 'gpx':
      return createGpxHandler();
    case 'TrainingCenterDatabase':
      return createTcxHandler();
    default:
      throw new ImportError('unsupported_format');
  }
}

/**
 * Reads GPX or TCX, chosen by the root element. Only the predefined and numeric
 * entities are decoded: a DOCTYPE is skipped, so nothing expands or is fetched.
 */
export function createXmlReader(firstChunk: Uint8Array): ActivityReader {
  const decoder = new TextDecoder(
    getEncoding(firstChunk, {defaultEncoding: 'utf-8'}),
  );
  const parser = new Parser();
  const openNames: string[] = [];
  let handler: XmlHandler | null = null;
  let text = '';
  let pendingXml = '';
  let bytesSinceElement = 0;
  let hasDeclaration = false;
  let isAtEnd = false;

  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    handler ??= createHandler(name);
    handler.openElement(name, getAttributes);
    openNames.push(name);
    text = '';
    bytesSinceElement = 0;
  });
  parser.on('text', value => {
    text += value.includes('&') ? decodeXML(value) : value;
  });
  parser.on('cdata', value => {
    text += value;
  });
  parser.on('closeTag', () => {
    const name = openNames.pop() ?? '';
    handler?.closeElement(name, openNames[openNames.length - 1], text);
    text = '';
  });
  parser.on('question', () => {
    hasDeclaration = true;
  });
  parser.on('error', throwSyntaxError);

  function throwSyntaxError(cause: Error): never {
    if (!handler && !hasDeclaration) {
      throw new ImportError('unsupported_format', {cause});
    }
    throw new ImportError(isAtEnd ? 'truncated_file' : 'malformed_file', {
      cause,
    });
  }

  return {
    writeChunk(chunk) {
      bytesSinceElement += chunk.length;
      // Holds back an unfinished tag, so that the pattern sees whole tags.
      const xml = pendingXml + decoder.decode(chunk, {stream: true});
      const endIndex = xml.lastIndexOf('>') + 1;
      pendingXml = xml.slice(endIndex);
      parser.write(
        xml.slice(0, endIndex).replace(SPACED_COORDINATE_PATTERN, '$1='),
      );
      if (bytesSinceElement > MAX_BYTES_BETWEEN_ELEMENTS) {
        throwSyntaxError(
          new Error(`No element starts within ${bytesSinceElement} bytes`),
        );
      }
    },
    async finishReading() {
      isAtEnd = true;
      parser.write(pendingXml + decoder.decode()).end();
      if (!handler) {
        return throwSyntaxError(new Error('The file has no root element'));
      }
      return handler.getActivity();
    },
  };
}
