// Libraries that reach the app inside another package, or through CocoaPods and Gradle.

import { appendTerms, readSourceNotice, readTextFile, type License } from './licenseText';

const LLAMA_DIRECTORY = 'node_modules/llama.rn/cpp';
const PDF_LICENSE_DIRECTORY = 'node_modules/unpdf/dist/licenses';

/** Name, license and copyright holder. No installed file has the license text of these. */
const STANDARD_TERMS_LIBRARIES = [
  ['whisper.cpp', 'MIT', 'The ggml authors'],
  ['ONNX Runtime', 'MIT', 'Microsoft Corporation'],
  ['sqlite-vec', 'MIT', 'Alex Garcia'],
  ['Material Design Icons', 'Apache-2.0', 'Pictogrammers'],
  ['Hermes, Yoga and Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Folly, fbjni and SoLoader', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['fmt', 'MIT', 'The fmt contributors'],
  ['fast_float', 'MIT', 'The fast_float contributors'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['double-conversion', 'BSD-3-Clause', 'The V8 project authors'],
  ['AndroidX, Material Components and Oboe', 'Apache-2.0', 'The Android Open Source Project'],
  ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  ['Apache Commons IO', 'Apache-2.0', 'The Apache Software Foundation'],
];

function readPdfLicenses(...fileNames: string[]): string {
  return fileNames
    .map(fileName => readTextFile(`${PDF_LICENSE_DIRECTORY}/${fileName}`))
    .join('\n\n')
    .replace(/^(\/\/|\/\*| \*\/?)/gm, '');
}

export function listEmbeddedLibraries(): License[] {
  return [
    { name: 'llama.cpp', license: 'MIT', text: readTextFile(`${LLAMA_DIRECTORY}/LICENSE`) },
    ...STANDARD_TERMS_LIBRARIES.map(([name, license, holder]) => ({
      name,
      license,
      text: appendTerms(`Copyright (c) ${holder}`, license),
    })),
    {
      name: 'SQLite',
      license: 'Public domain',
      text: readSourceNotice(
        'node_modules/@op-engineering/op-sqlite/cpp/sqlite3.h',
        'The author disclaims copyright',
        'May you share freely'
      ),
    },
    {
      name: 'JSON for Modern C++',
      license: 'MIT',
      text: appendTerms(
        readSourceNotice(`${LLAMA_DIRECTORY}/nlohmann/json.hpp`, 'FileCopyrightText', 'Lohmann'),
        'MIT'
      ).replace('SPDX-FileCopyrightText:', 'Copyright (c)'),
    },
    {
      name: 'AnyAscii',
      license: 'ISC',
      text: readSourceNotice(`${LLAMA_DIRECTORY}/anyascii.c`, 'ISC License', 'OF THIS SOFTWARE.'),
    },
    {
      name: 'stb_image',
      license: 'MIT',
      text: readSourceNotice(
        `${LLAMA_DIRECTORY}/tools/mtmd/stb/stb_image.h`,
        'Copyright (c) 2017 Sean Barrett',
        'SOFTWARE.'
      ),
    },
    { name: 'PDF.js', license: 'Apache-2.0', text: readPdfLicenses('LICENSE_PDFJS') },
    {
      name: 'PDFium JBIG2 decoder',
      license: 'BSD-3-Clause and Apache-2.0',
      text: readPdfLicenses('LICENSE_JBIG2', 'LICENSE_PDFJS_JBIG2'),
    },
    {
      name: 'OpenJPEG',
      license: 'BSD-2-Clause',
      text: readPdfLicenses('LICENSE_OPENJPEG', 'LICENSE_PDFJS_OPENJPEG'),
    },
    { name: 'Brotli', license: 'MIT', text: readPdfLicenses('LICENSE_BROTLI') },
    { name: 'qcms', license: 'MIT', text: readPdfLicenses('LICENSE_QCMS') },
  ];
}
