import os

from hypothesis import HealthCheck, Phase, settings

# Multiplies the number of examples. Above 1, each run also draws different ones.
FUZZ_SCALE = int(os.environ.get("FUZZ_SCALE", "1"))


def configure_fuzzing(example_count):
    return settings(
        max_examples=example_count * FUZZ_SCALE,
        derandomize=FUZZ_SCALE == 1,
        database=None,
        deadline=None,
        phases=[Phase.generate, Phase.shrink],
        suppress_health_check=list(HealthCheck),
    )
