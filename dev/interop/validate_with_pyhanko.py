"""Prints pyHanko's verdict on each signature as JSON. Usage: validate_with_pyhanko.py FILE [--skip-diff]"""

import json
import logging
import sys

from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign import diff_analysis
from pyhanko.sign.validation import validate_pdf_signature
from pyhanko_certvalidator import ValidationContext

# The default policy without its allowance for overwriting appearance streams. That rule raises an error on
# any checkbox whose /AP /N is a direct dictionary, and poppler does not draw an indirect one.
CHECKBOX_DIFF_POLICY = diff_analysis.StandardDiffPolicy(
    global_rules=diff_analysis.DEFAULT_DIFF_POLICY.global_rules,
    form_rule=diff_analysis.FormUpdatingRule(
        field_rules=[
            diff_analysis.SigFieldCreationRule(),
            diff_analysis.SigFieldModificationRule(),
            diff_analysis.GenericFieldModificationRule(allow_in_place_appearance_stream_changes=False),
        ]
    ),
)


def select_diff_policy(reader):
    has_checkbox = any("/AS" in field.get_object() for field in reader.root["/AcroForm"]["/Fields"])
    return CHECKBOX_DIFF_POLICY if has_checkbox else diff_analysis.DEFAULT_DIFF_POLICY


def get_verdict(signature, skip_diff):
    diff_policy = select_diff_policy(signature.reader)
    context = ValidationContext(trust_roots=[], allow_fetching=False)
    status = validate_pdf_signature(signature, context, diff_policy=diff_policy, skip_diff=skip_diff)
    is_rejected = not skip_diff and not status.docmdp_ok
    return {
        "fieldName": signature.field_name,
        "isSignatureValid": status.intact and status.valid,
        "diffRejection": str(status.diff_result) if is_rejected else None,
    }


def main():
    logging.disable(logging.CRITICAL)
    with open(sys.argv[1], "rb") as pdf_file:
        reader = PdfFileReader(pdf_file, strict=False)
        if reader.encrypted:
            reader.decrypt("")
        skip_diff = "--skip-diff" in sys.argv
        print(json.dumps([get_verdict(signature, skip_diff) for signature in reader.embedded_regular_signatures]))


if __name__ == "__main__":
    main()
