/** What a signature field's script does to date the signature. */
export interface DateScript {
  /** The last segment of the date field's name. */
  targetName: string;
  /** The format of Acrobat's `util.printd`, such as `dd mmm yyyy`. */
  picture: string;
}

const SIGNING_EVENT = /<event\s[^>]*activity="(?:pre|post)Sign"[^<]*<script[^<]*/g;
const DATE_ASSIGNMENT = /\b(\w+)\.rawValue\s*=\s*util\.printd\(\s*["']([^"']+)["']\s*,\s*new Date\(\)/;
const SINGLE_ARGUMENT_CALL = /\b(\w+)\(\s*(?:\w+\.)*(\w+)\s*\)/;

/**
 * Recognizes a signing event that assigns today's date to a field, itself or through one of the template's
 * functions. The script is only read, never run.
 */
export function findDateScript(signatureFieldXml: string, templateXml: string): DateScript | null {
  for (const script of signatureFieldXml.match(SIGNING_EVENT) ?? []) {
    const [, targetName, picture] = DATE_ASSIGNMENT.exec(script) ?? [];
    if (targetName && picture) return { targetName, picture };

    const [, functionName, argumentName] = SINGLE_ARGUMENT_CALL.exec(script) ?? [];
    if (!functionName || !argumentName) continue;
    const definition = new RegExp(`function\\s+${functionName}\\s*\\(\\s*(\\w+)\\s*\\)([^}]*)`);
    const [, parameterName, body = ''] = definition.exec(templateXml) ?? [];
    const [, assignedName, functionPicture] = DATE_ASSIGNMENT.exec(body) ?? [];
    if (functionPicture && assignedName === parameterName)
      return { targetName: argumentName, picture: functionPicture };
  }
  return null;
}
