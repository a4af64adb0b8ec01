/** Writes src/assets/licenceNotices.json. See docs/licences.md. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  listRuntimePackages,
  readManifest,
} from './licences/listRuntimePackages';
import {unwrapParagraphs} from './licences/unwrapParagraphs';
import type {LicenceNotice} from '../src/assets/licences';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets');
const LICENCE_TEXT_DIRECTORY = path.join(__dirname, 'licences/texts');

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

const ASSET_NOTICES = [
  {title: 'Voices of Coach and Rival', file: 'audio/LICENCE-flite.txt'},
  {title: 'Voices of Friend and Calm', file: 'audio/LICENCE-festival.txt'},
  {title: 'Barlow typeface', file: 'fonts/OFL.txt'},
];

/** Title, attribution and licence of what ships without a licence file in npm. */
const EXTERNAL_NOTICES = [
  ['Material Design Icons', 'Icons by the Pictogrammers group.', 'Apache-2.0'],
  [
    'double-conversion',
    'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    'BSD-Google',
  ],
  ['fast_float', 'Copyright (c) 2021 The fast_float authors', 'MIT'],
  ['fmt', 'Copyright (c) 2012 - present, Victor Zverovich', 'MIT'],
  ['Folly', META_COPYRIGHT, 'Apache-2.0'],
  [
    'glog',
    'Copyright (c) 2008, Google Inc. All rights reserved.',
    'BSD-Google',
  ],
  ['Google Maps iOS Utils', 'Copyright Google Inc.', 'Apache-2.0'],
  ['Hermes', META_COPYRIGHT, 'MIT'],
  [
    'SocketRocket',
    'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    'BSD-Facebook',
  ],
];

function readText(directory: string, fileName: string): string {
  return readFileSync(path.join(directory, fileName), 'utf8');
}

function composeLicence(attribution: string, licenceId: string): string {
  const licenceText = readText(LICENCE_TEXT_DIRECTORY, `${licenceId}.txt`);
  return `${attribution}\n\n${licenceText}`;
}

function readPackageNotice(directory: string): LicenceNotice {
  const {name, license, author} = readManifest(directory);
  const texts = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .map(fileName => readText(directory, fileName));
  if (texts.length > 0) {
    return {title: name, text: texts.join('\n\n')};
  }
  const authorName = typeof author === 'object' ? author.name : author;
  const holder = authorName ?? `the authors of ${name}`;
  return {
    title: name,
    text: composeLicence(`Copyright (c) ${holder}`, license),
  };
}

function listNotices(): LicenceNotice[] {
  const packageNotices = listRuntimePackages(PROJECT_DIRECTORY)
    .map(readPackageNotice)
    .sort((first, second) => first.title.localeCompare(second.title, 'en'))
    // A package that is installed in several versions is listed once.
    .filter((notice, index, all) => notice.title !== all[index - 1]?.title);
  return [
    ...ASSET_NOTICES.map(({title, file}) => ({
      title,
      text: readText(ASSET_DIRECTORY, file),
    })),
    ...EXTERNAL_NOTICES.map(([title, attribution, licenceId]) => ({
      title,
      text: composeLicence(attribution, licenceId),
    })),
    ...packageNotices,
  ].map(({title, text}) => ({title, text: unwrapParagraphs(text)}));
}

writeFileSync(
  path.join(ASSET_DIRECTORY, 'licenceNotices.json'),
  `${JSON.stringify(listNotices(), null, 2)}\n`,
);
