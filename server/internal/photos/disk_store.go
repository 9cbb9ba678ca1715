package photos

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
)

const directoryMode = 0o700

type diskStore struct {
	rootDirectory string
}

func newDiskStore(rootDirectory string) (diskStore, error) {
	if err := os.MkdirAll(rootDirectory, directoryMode); err != nil {
		return diskStore{}, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return diskStore{rootDirectory: rootDirectory}, nil
}

// writeObject renames a complete temporary file, so that a crash leaves no partial file under key.
func (s diskStore) writeObject(_ context.Context, key string, content []byte) error {
	path := filepath.Join(s.rootDirectory, key)
	directory := filepath.Dir(path)
	if err := s.createSubdirectories(filepath.Dir(key)); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, ".upload-*")
	if err != nil {
		return err
	}
	defer func() { _ = os.Remove(file.Name()) }()
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	return syncDirectory(directory)
}

func (s diskStore) readObject(_ context.Context, key string) ([]byte, error) {
	return os.ReadFile(filepath.Join(s.rootDirectory, key))
}

// createSubdirectories fails when the root is missing, because files written in place of an unmounted
// volume would be hidden once it is mounted.
func (s diskStore) createSubdirectories(relativePath string) error {
	parent := s.rootDirectory
	for name := range strings.SplitSeq(relativePath, string(filepath.Separator)) {
		directory := filepath.Join(parent, name)
		err := os.Mkdir(directory, directoryMode)
		if err == nil {
			err = syncDirectory(parent)
		}
		if err != nil && !errors.Is(err, fs.ErrExist) {
			return err
		}
		parent = directory
	}
	return nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
