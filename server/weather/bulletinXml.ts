// The parts of the Japan Meteorological Agency's VPFD51 XML format that the server reads.
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { z } from 'zod';
import { dateTimeSchema } from '@contracts/common';
import { getErrorMessage } from '@server/getErrorMessage';
import { decodeText } from '@server/text/decodeText';

/** The parser returns an array only for an element that occurs more than once. */
function createListSchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z.preprocess((value) => [value].flat(), z.array(elementSchema)).default([]);
}

const timeSchema = dateTimeSchema.transform(Date.parse);

/** An element without text marks a value that the agency did not forecast. */
const valuesSchema = createListSchema(z.object({ refID: z.string(), text: z.string().optional() }));

const sentenceSchema = z.object({ refID: z.string(), Sentence: z.string() });

const propertySchema = z.object({
  Type: z.string().normalize('NFKC'),
  DetailForecast: z.object({ WeatherForecastPart: createListSchema(sentenceSchema) }).optional(),
  WeatherPart: z.object({ Weather: valuesSchema }).optional(),
  WeatherCodePart: z.object({ WeatherCode: valuesSchema }).optional(),
  ProbabilityOfPrecipitationPart: z.object({ ProbabilityOfPrecipitation: valuesSchema }).optional(),
  TemperaturePart: z.object({ Temperature: valuesSchema }).optional(),
});
export type XmlProperty = z.infer<typeof propertySchema>;

const locationSchema = z.object({ Code: z.string() });

const timeSeriesSchema = z.object({
  TimeDefines: z.object({
    TimeDefine: createListSchema(z.object({ timeId: z.string(), DateTime: timeSchema })),
  }),
  Item: createListSchema(
    z.object({
      Kind: createListSchema(z.object({ Property: createListSchema(propertySchema) })),
      Area: locationSchema.optional(),
      Station: locationSchema.optional(),
    }),
  ),
});
export type XmlTimeSeries = z.infer<typeof timeSeriesSchema>;

const bodySchema = z.object({
  MeteorologicalInfos: createListSchema(
    z.object({ TimeSeriesInfo: createListSchema(timeSeriesSchema) }),
  ),
});

const reportSchema = z.object({
  Control: z.object({ DateTime: timeSchema, Status: z.enum(['通常', '訓練', '試験']) }),
  Head: z.object({
    Title: z.string(),
    ReportDateTime: timeSchema,
    InfoType: z.enum(['発表', '訂正', '遅延', '取消']),
    InfoKind: z.literal('府県天気予報'),
  }),
  /** Validated by `readTimeSeries`, because a cancellation has no forecast in its body. */
  Body: z.unknown().optional(),
});
type XmlReport = z.infer<typeof reportSchema>;

export function parseReport(bytes: Uint8Array): XmlReport {
  const xml = decodeText(bytes).normalize().trim();
  validateSyntax(xml);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    textNodeName: 'text',
    removeNSPrefix: true,
    // Decodes numeric character references, which XML tools write for Japanese text.
    htmlEntities: true,
    // Area codes have leading zeros.
    parseTagValue: false,
  });
  return validateElement(z.object({ Report: reportSchema }), parser.parse(xml)).Report;
}

export function readTimeSeries(report: XmlReport): XmlTimeSeries[] {
  const { Body } = validateElement(z.object({ Body: bodySchema }), report);
  return Body.MeteorologicalInfos.flatMap((section) => section.TimeSeriesInfo);
}

/** The parser alone accepts a truncated download and returns the part before the cut. */
function validateSyntax(xml: string): void {
  try {
    SyntaxValidator.validate(xml);
  } catch (cause) {
    throw new Error(`Malformed or truncated XML: ${getErrorMessage(cause)}`, { cause });
  }
}

function validateElement<Element>(schema: z.ZodType<Element>, element: unknown): Element {
  const result = schema.safeParse(element);
  if (!result.success) {
    throw new Error(`Not a valid VPFD51 bulletin:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
