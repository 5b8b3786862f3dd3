import gc
from concurrent.futures import ProcessPoolExecutor

from django.core.management.base import BaseCommand, CommandError

from gumleaf.assistant.interpreter.linear_model import write_model
from gumleaf.assistant.interpreter.text.language_model import save_word_pairs
from gumleaf.assistant.interpreter.vocabulary import FITTED_DIRECTORY
from gumleaf.assistant.training.checksum import CHECKSUM_PATH, compute_input_checksum
from gumleaf.assistant.training.examples import EXAMPLE_DIRECTORY, load_examples
from gumleaf.assistant.training.fitting import count_word_pairs, fit_models


class Command(BaseCommand):
    help = "Fit the built-in interpreter's models from its examples, into its data/fitted/."
    requires_system_checks = []

    def handle(self, *args: str, **options: str) -> None:
        gc.disable()  # Collections would rescan millions of tokens, which form no cycles.
        checksum = compute_input_checksum()
        try:
            examples = load_examples(EXAMPLE_DIRECTORY)
        except ValueError as error:
            raise CommandError(error) from error
        self.stdout.write(f"Fitting {len(examples):,} examples, which takes a few minutes")
        with ProcessPoolExecutor() as executor:
            models = fit_models(examples, executor)
        for name, model in models.items():
            write_model(model, FITTED_DIRECTORY / f"{name}.npz")
        save_word_pairs(count_word_pairs(examples))
        CHECKSUM_PATH.write_text(f"{checksum}\n", encoding="utf-8")
        self.stdout.write(f"Wrote {len(models)} models to {FITTED_DIRECTORY}")
