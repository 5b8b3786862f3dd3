import json
from collections.abc import Sequence
from pathlib import Path

from django.core.management.base import BaseCommand, CommandError, CommandParser

from gumleaf.assistant.evaluation import metrics
from gumleaf.assistant.evaluation.benchmark import CHILD_COUNT, run_benchmark
from gumleaf.assistant.evaluation.cases import Case, load_cases, load_context, predict_calls
from gumleaf.assistant.interpreter import RequestContext


class Command(BaseCommand):
    help = "Run the built-in interpreter on a case file and print its metrics by category."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--context", required=True, metavar="FILE")
        parser.add_argument("--cases", required=True, metavar="FILE")
        mode = parser.add_mutually_exclusive_group()
        mode.add_argument(
            "--predictions", metavar="FILE", help="write each case's calls here instead"
        )
        mode.add_argument(
            "--benchmark",
            action="store_true",
            help=f"print timings with {CHILD_COUNT} children instead",
        )

    def handle(self, *args: str, **options: str) -> None:
        try:
            context = load_context(Path(options["context"]))
            cases = load_cases(Path(options["cases"]))
        except (OSError, ValueError, KeyError, TypeError) as error:
            raise CommandError(f"Cannot read --context or --cases: {error!r}") from error
        if not cases:
            raise CommandError(f"--cases file {options['cases']} has no cases")
        if options["predictions"]:
            self.write_predictions(cases, context, Path(options["predictions"]))
        elif options["benchmark"]:
            self.print_benchmark(cases, context)
        else:
            self.print_metrics(cases, context)

    def write_predictions(self, cases: Sequence[Case], context: RequestContext, path: Path) -> None:
        records = ({"id": case.id, "calls": predict_calls(case, context)} for case in cases)
        lines = [json.dumps(record, ensure_ascii=False) + "\n" for record in records]
        path.write_text("".join(lines), encoding="utf-8")
        self.stdout.write(f"Wrote {len(lines)} predictions to {path}")

    def print_benchmark(self, cases: Sequence[Case], context: RequestContext) -> None:
        benchmark = run_benchmark(cases, context)
        self.stdout.write(f"Start-up: {benchmark.load_seconds:.2f} s")
        self.stdout.write(
            f"{len(cases)} requests with {CHILD_COUNT} children: "
            f"median {benchmark.median_ms:.1f} ms, p95 {benchmark.p95_ms:.1f} ms, "
            f"max {benchmark.max_ms:.1f} ms"
        )

    def print_metrics(self, cases: Sequence[Case], context: RequestContext) -> None:
        if unlabelled := [case.id for case in cases if case.expected is None]:
            raise CommandError(f"Case {unlabelled[0]} has no `expected`; use --predictions")
        results = [metrics.evaluate_case(case, context) for case in cases]
        total = metrics.score_results(results)
        self.stdout.write(f"{'category':<16}{'cases':>6}{'exact match':>13}{'wrong writes':>14}")
        for category, score in [*metrics.score_categories(results).items(), ("total", total)]:
            self.stdout.write(
                f"{category:<16}{score.case_count:>6}"
                f"{score.exact_match_rate:>13.1%}{score.wrong_write_rate:>14.1%}"
            )
        if not total.is_passing:
            raise CommandError(
                f"Exact match must be at least {metrics.MIN_EXACT_MATCH_RATE:.0%} "
                f"and wrong writes at most {metrics.MAX_WRONG_WRITE_RATE:.0%}"
            )
